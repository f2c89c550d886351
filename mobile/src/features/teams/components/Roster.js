import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import InvitedPlayers from '../../recruiting/components/InvitedPlayers';
import { useTeamRole } from '../teamsApi';
import AddPlayerSheet from './AddPlayerSheet';
import MemberSheet from './MemberSheet';
import RosterMembers from './RosterMembers';
import RosterStatus from './RosterStatus';

const Roster = ({ team }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { isAdmin, canManage } = useTeamRole(team);
  const [selectedMember, setSelectedMember] = useState(null);
  const [isAdding, setAdding] = useState(false);

  const sizeText = t('teams.rosterSize', { size: team.rosterSize, max: team.maxRoster });
  // On a phone, the selected tab directly above already reads "Roster".
  const header = isWide
    ? { title: t('teams.tabs.roster'), aside: <Text tone="muted">{sizeText}</Text> }
    : { title: sizeText };
  return (
    <Section {...header}>
      <RosterStatus team={team} />
      {team.members.length > 0 && <RosterMembers team={team} onManage={setSelectedMember} />}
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
