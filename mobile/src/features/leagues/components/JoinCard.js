import { isRegistrationOpen, isRosterOpen } from '@pinnie/rules/leagues';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../utils/useNow';
import { describeRegistration } from '../descriptions';

/** Offers to create or join a team while the league allows it, or says where registration stands. */
const JoinCard = ({ league, divisionId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isPreseason = ['draft', 'open'].includes(league.status);
  const joinPath = `/join?leagueId=${league.id}`;

  if (league.myTeamId) {
    return (
      isPreseason && (
        <Banner
          tone="win"
          icon="check-circle"
          title={t('leagues.youAreIn')}
          body={t('leagues.youAreInBody')}
          to={`/teams/${league.myTeamId}`}
        />
      )
    );
  }
  if (!isRosterOpen(league, now))
    return (
      isPreseason && <Banner tone="info" icon="calendar-clock" title={describeRegistration(league, now, t, format)} />
    );
  if (!isRegistrationOpen(league, now)) {
    return (
      <Banner
        tone="info"
        icon="account-plus"
        title={t('leagues.rostersOpenUntil', { date: format.shortDate(league.rosterDeadline) })}
      >
        <Button kind="secondary" label={t('leagues.joinTeam')} to={joinPath} />
      </Banner>
    );
  }
  return (
    <Card highlight>
      <Stack gap="none">
        <Text variant="lead">{describeRegistration(league, now, t, format)}</Text>
        <Text variant="caption" tone="muted">
          {t('leagues.rosterRange', { min: league.minRoster, max: league.maxRoster })}
        </Text>
      </Stack>
      <Row>
        <Button grow label={t('leagues.createTeam')} to={`/leagues/${league.id}/new-team?divisionId=${divisionId}`} />
        <Button grow kind="secondary" label={t('leagues.joinTeam')} to={joinPath} />
      </Row>
    </Card>
  );
};

export default JoinCard;
