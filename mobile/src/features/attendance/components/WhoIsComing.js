import { sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Card, Grid, Pinnie, Row, Section, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useAttendance } from '../attendanceApi';
import AnswerButtons from './AnswerButtons';
import CaptainActions from './CaptainActions';
import HeadcountLine from './HeadcountLine';

const ANSWER_GROUPS = [
  { key: 'attending', answer: true },
  { key: 'unanswered', answer: null },
  { key: 'declined', answer: false },
];

const AnswerGroup = ({ group, team, color }) => {
  const { t } = useTranslation();
  const players = team.players.filter(player => player.isAttending === group.answer);
  if (!players.length) return null;
  return (
    <Stack gap="sm">
      <Text variant="badge" tone="muted">{`${t(`attendance.groups.${group.key}`)} · ${players.length}`}</Text>
      <Grid min={136} gap="sm">
        {players.map(player => (
          <Row key={player.userId}>
            <Pinnie number={player.jerseyNumber} color={group.answer ? color : undefined} size={26} />
            <Text tone={group.answer === false ? 'muted' : 'text'} lines={1}>
              {player.displayName}
            </Text>
          </Row>
        ))}
      </Grid>
    </Stack>
  );
};

const TeamAttendance = ({ game, team, isRosterOpen, showsTeamName }) => {
  const { t } = useTranslation();
  const crest = game[sideOf(game, team.teamId)];
  return (
    <Card gap="lg">
      <Stack gap="sm">
        {showsTeamName && (
          <Row spread>
            <Text variant="lead">{crest.name}</Text>
            {team.isShort && <Badge tone="attention" label={t('attendance.short')} />}
          </Row>
        )}
        <HeadcountLine game={game} team={team} />
        {team.myPlayer && <AnswerButtons game={game} answer={team.myPlayer.isAttending} />}
      </Stack>
      {ANSWER_GROUPS.map(group => (
        <AnswerGroup key={group.key} group={group} team={team} color={crest.color} />
      ))}
      {team.myPlayer?.isCaptain && <CaptainActions game={game} team={team} isRosterOpen={isRosterOpen} />}
    </Card>
  );
};

const WhoIsComing = ({ game }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { teams, isRosterOpen, concession } = useAttendance(game);

  if (concession) {
    const values = { team: game[sideOf(game, concession.teamId)]?.name, when: format.when(concession.concededAt) };
    return (
      <Banner
        icon="flag-variant"
        title={t('attendance.conceded', values)}
        body={t('attendance.concededBody', values)}
      />
    );
  }
  if (!teams.length) return null;
  return (
    <Section title={t('attendance.title')}>
      {teams.some(team => team.isShort && team.myPlayer?.isCaptain) && (
        <Banner icon="account-alert" title={t('attendance.shortTitle')} body={t('attendance.shortBody')} />
      )}
      {teams.map(team => (
        <TeamAttendance
          key={team.teamId}
          game={game}
          team={team}
          isRosterOpen={isRosterOpen}
          showsTeamName={teams.length > 1 || !team.myPlayer}
        />
      ))}
    </Section>
  );
};

export default WhoIsComing;
