import { isRosterOpen } from '@pinnie/rules/leagues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, PlayerRow, Sheet, Text, confirm } from '../../../components';
import { useTeamActions, useTeamRole } from '../teamsApi';
import ActionRow from './ActionRow';

/** Leaves the team. A captain first selects a successor, and both changes are sent as one write. */
const LeaveTeamRow = ({ team }) => {
  const { t } = useTranslation();
  const { isCaptain } = useTeamRole(team);
  const actions = useTeamActions(team);
  const [isSelectingCaptain, setSelectingCaptain] = useState(false);

  async function leaveTeam(newCaptain) {
    const consequences = [
      newCaptain && t('teams.leave.newCaptain', { name: newCaptain.displayName }),
      t(isRosterOpen(team.league, new Date()) ? 'teams.leave.rostersOpen' : 'teams.leave.rostersClosed'),
    ];
    const isConfirmed = await confirm({
      title: t('teams.leave.title', { team: team.name }),
      body: consequences.filter(Boolean).join(' '),
      action: t('teams.leave.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setSelectingCaptain(false);
    await actions.leaveTeam(newCaptain?.userId);
  }

  return (
    <>
      <ActionRow
        icon="logout"
        tone="loss"
        title={t('teams.leave.action')}
        onPress={() => (isCaptain ? setSelectingCaptain(true) : leaveTeam())}
      />
      {isSelectingCaptain && (
        <Sheet title={t('teams.leave.selectTitle')} onClose={() => setSelectingCaptain(false)}>
          <Text tone="muted">{t('teams.leave.selectBody')}</Text>
          <List>
            {team.members
              .filter(member => !member.isCaptain)
              .map(member => (
                <PlayerRow key={member.userId} player={member} onPress={() => leaveTeam(member)} />
              ))}
          </List>
        </Sheet>
      )}
    </>
  );
};

export default LeaveTeamRow;
