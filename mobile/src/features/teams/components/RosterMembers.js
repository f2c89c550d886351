import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api';
import { Badge, IconButton, List, PlayerRow, Table, cardPath } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { useTeamRole } from '../teamsApi';
import MemberWaitingBadge from './MemberWaitingBadge';
import PlayerCell from './PlayerCell';

// In a narrower window, the rail and the side column leave no room for names beside the number columns.
const TABLE_MIN_WINDOW_WIDTH = 1360;
const NARROW_COLUMN = { width: 80, align: 'right' };

const getPointsPerGame = member => (member.gameCount ? member.points / member.gameCount : 0);

const MemberBadges = ({ team, member }) => {
  const { t } = useTranslation();
  return (
    <>
      {member.isCaptain && <Badge icon="crown" label={t('teams.captain')} />}
      <MemberWaitingBadge team={team} userId={member.userId} />
    </>
  );
};

const MemberTable = ({ team, members, renderAction }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const renderName = member => (
    <PlayerCell player={member}>
      <MemberBadges team={team} member={member} />
    </PlayerCell>
  );
  const getNumberColumn = (key, getValue, digits) => ({
    ...NARROW_COLUMN,
    key,
    title: t(`teams.columns.${key}`),
    render: member => format.number(getValue(member), digits),
    sortBy: getValue,
  });
  const hasPlayed = team.form.length > 0;
  const columns = [
    { key: 'name', title: t('teams.columns.player'), render: renderName, sortBy: member => member.displayName },
    hasPlayed && getNumberColumn('games', member => member.gameCount),
    hasPlayed && getNumberColumn('scored', member => member.points),
    hasPlayed && getNumberColumn('perGame', getPointsPerGame, 1),
    {
      ...NARROW_COLUMN,
      key: 'joined',
      title: t('teams.columns.joined'),
      render: member => format.shortDate(member.joinedAt),
    },
    renderAction && { ...NARROW_COLUMN, key: 'action', title: t('teams.tabs.settings'), render: renderAction },
  ];
  return (
    <Table
      label={t('teams.tabs.roster')}
      columns={columns}
      rows={members}
      isMine={member => member.userId === me.id}
      linkOf={member => cardPath(member, me)}
    />
  );
};

const MemberList = ({ team, members, renderAction }) => {
  const { t } = useTranslation();
  return (
    <List>
      {members.map(member => (
        <PlayerRow
          key={member.userId}
          player={member}
          subtitle={
            member.gameCount > 0 && t('teams.member.totals', { count: member.gameCount, points: member.points })
          }
          badge={<MemberBadges team={team} member={member} />}
          action={renderAction?.(member)}
        />
      ))}
    </List>
  );
};

const RosterMembers = ({ team, onManage }) => {
  const { t } = useTranslation();
  const { isAdmin, canManage } = useTeamRole(team);
  const Members = useLayout().width >= TABLE_MIN_WINDOW_WIDTH ? MemberTable : MemberList;
  const members = sortBy(team.members, member => !member.isCaptain);

  function renderAction(member) {
    if (member.isCaptain && !isAdmin) return null;
    const label = t('teams.member.manage', { name: member.displayName });
    return <IconButton icon="dots-vertical" tone="muted" label={label} onPress={() => onManage(member)} />;
  }

  return <Members team={team} members={members} renderAction={canManage ? renderAction : undefined} />;
};

export default RosterMembers;
