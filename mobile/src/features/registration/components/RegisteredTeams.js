import { isRosterOpen } from '@pinnie/rules/leagues';
import { ROSTER_STATES } from '@pinnie/rules/registration';
import { useTranslation } from 'react-i18next';
import { IconButton, List, ListRow, Pinnie, Row, Table, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { useNow } from '../../../utils/useNow';
import TeamLabel from '../../standings/components/TeamLabel';
import { describeRoster } from '../describeRoster';
import { useRemindTeams } from '../registrationApi';
import RosterStateBadge, { RosterStateIcon } from './RosterStateBadge';

const TeamActions = ({ league, team, onMove }) => {
  const { t } = useTranslation();
  const now = useNow();
  const remindTeams = useRemindTeams(league.id);
  const remindLabel = t('registration.remindTeam', { team: team.name });
  const canMove = league.divisions.length > 1 && league.status !== 'complete' && team.rosterState !== 'withdrawn';
  return (
    <Row gap="none">
      <WaitingBadge record={`teamDivision:${team.id}`} />
      {team.rosterState === 'short' && isRosterOpen(league, now) && (
        <IconButton
          icon="bell-ring-outline"
          tone="muted"
          label={remindLabel}
          onPress={() => remindTeams(remindLabel, team.id)}
        />
      )}
      {canMove && (
        <IconButton
          icon="swap-horizontal"
          tone="muted"
          label={t('registration.moveTeam', { team: team.name })}
          onPress={() => onMove(team)}
        />
      )}
    </Row>
  );
};

const describeReminder = (team, t, format) =>
  team.rosterState === 'short' &&
  team.rosterRemindedAt &&
  t('registration.reminded', { ago: format.ago(team.rosterRemindedAt) });

const createColumns = (league, onMove, t, format) =>
  [
    {
      key: 'team',
      flex: 2,
      sortBy: team => team.name.toLowerCase(),
      render: team => <TeamLabel team={team} note={describeReminder(team, t, format) || team.groupName} />,
    },
    { key: 'captain', flex: 1.5, render: team => team.captainName ?? '–' },
    { key: 'players', flex: 1.5, sortBy: team => team.memberCount, render: team => describeRoster(team, league, t) },
    {
      key: 'state',
      width: 110,
      sortBy: team => ROSTER_STATES.indexOf(team.rosterState),
      render: team => <RosterStateBadge state={team.rosterState} />,
    },
    {
      key: 'actions',
      flex: 1,
      align: 'right',
      render: team => <TeamActions league={league} team={team} onMove={onMove} />,
    },
  ].map(column => ({ ...column, title: t(`registration.columns.${column.key}`) }));

const RegisteredTeams = ({ league, division, teams, onMove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  if (isWide)
    return (
      <Table
        label={division.name}
        columns={createColumns(league, onMove, t, format)}
        rows={teams}
        linkOf={team => `/teams/${team.id}`}
      />
    );
  const describeTeam = team =>
    [t(`registration.states.${team.rosterState}`), describeRoster(team, league, t), describeReminder(team, t, format)]
      .filter(Boolean)
      .join(' · ');
  return (
    <List>
      {teams.map(team => (
        <ListRow
          key={team.id}
          to={`/teams/${team.id}`}
          start={<Pinnie name={team.name} color={team.color} />}
          title={team.name}
          badge={<RosterStateIcon state={team.rosterState} />}
          subtitle={describeTeam(team)}
          action={<TeamActions league={league} team={team} onMove={onMove} />}
        />
      ))}
    </List>
  );
};

export default RegisteredTeams;
