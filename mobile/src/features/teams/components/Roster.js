import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, IconButton, List, PlayerRow, Section, Text } from '../../../components';
import InvitedPlayers from '../../recruiting/components/InvitedPlayers';
import { useTeamRole } from '../teamsApi';
import AddPlayerSheet from './AddPlayerSheet';
import MemberSheet from './MemberSheet';
import MemberWaitingBadge from './MemberWaitingBadge';
import RosterStatus from './RosterStatus';

const MemberRow = ({ team, member, onManage }) => {
  const { t } = useTranslation();
  const manageLabel = t('teams.member.manage', { name: member.displayName });
  return (
    <PlayerRow
      player={member}
      subtitle={member.gameCount > 0 && t('teams.member.totals', { count: member.gameCount, points: member.points })}
      badge={member.isCaptain && <Badge icon="crown" label={t('teams.captain')} />}
      end={<MemberWaitingBadge team={team} userId={member.userId} />}
      action={onManage && <IconButton icon="dots-vertical" tone="muted" label={manageLabel} onPress={onManage} />}
    />
  );
};

const Roster = ({ team }) => {
  const { t } = useTranslation();
  const { isAdmin, canManage } = useTeamRole(team);
  const [selectedMember, setSelectedMember] = useState(null);
  const [isAdding, setAdding] = useState(false);
  if (team.withdrawnAt) return null;

  const canManageMember = member => canManage && (isAdmin || !member.isCaptain);
  const size = <Text tone="muted">{t('teams.rosterSize', { size: team.rosterSize, max: team.maxRoster })}</Text>;
  return (
    <Section title={t('teams.tabs.roster')} aside={size}>
      <RosterStatus team={team} />
      {team.members.length > 0 && (
        <List>
          {sortBy(team.members, member => !member.isCaptain).map(member => (
            <MemberRow
              key={member.userId}
              team={team}
              member={member}
              onManage={canManageMember(member) ? () => setSelectedMember(member) : undefined}
            />
          ))}
        </List>
      )}
      {isAdmin && team.rosterSize < team.maxRoster && (
        <Button kind="dashed" icon="account-plus" label={t('teams.roster.add')} onPress={() => setAdding(true)} />
      )}
      {canManage && <InvitedPlayers team={team} />}
      {isAdding && <AddPlayerSheet team={team} onClose={() => setAdding(false)} />}
      {selectedMember && <MemberSheet team={team} member={selectedMember} onClose={() => setSelectedMember(null)} />}
    </Section>
  );
};

export default Roster;
