import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, confirm } from '../../../components';
import { go } from '../../../navigation';
import BlockedTimesCard from '../../venues/components/BlockedTimesCard';
import { useTeamActions, useTeamRole } from '../teamsApi';
import ActionRow from './ActionRow';
import EditTeamSheet from './EditTeamSheet';
import LeaveTeamRow from './LeaveTeamRow';

const TeamSettings = ({ team }) => {
  const { t } = useTranslation();
  const { isMember, isActive, canManage } = useTeamRole(team);
  const actions = useTeamActions(team);
  const [isEditing, setEditing] = useState(false);

  async function resetInviteCode() {
    const isConfirmed = await confirm({
      title: t('teams.settings.resetCodeTitle'),
      body: t('teams.settings.resetCodeBody', { code: team.inviteCode }),
      action: t('teams.settings.resetCode'),
    });
    if (isConfirmed) await actions.resetInviteCode();
  }

  async function withdrawTeam() {
    const isConfirmed = await confirm({
      title: t('teams.withdraw.title', { team: team.name }),
      body: team.hasGames
        ? t('teams.withdraw.withGames', { count: team.remainingGameCount })
        : t('teams.withdraw.withoutGames', { count: team.rosterSize }),
      action: t('teams.withdraw.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { data } = await actions.withdrawTeam();
    if (data?.isDeleted) go(`/leagues/${team.leagueId}`, { replace: true });
  }

  return (
    <>
      <BlockedTimesCard team={team} />
      <List>
        {canManage && <ActionRow icon="pencil" title={t('teams.settings.edit')} onPress={() => setEditing(true)} />}
        {canManage && isActive && (
          <ActionRow icon="key-change" title={t('teams.settings.resetCode')} onPress={resetInviteCode} />
        )}
        {isMember && isActive && team.rosterSize > 1 && <LeaveTeamRow team={team} />}
        {canManage && isActive && (
          <ActionRow icon="flag-variant" tone="loss" title={t('teams.withdraw.action')} onPress={withdrawTeam} />
        )}
      </List>
      {isEditing && <EditTeamSheet team={team} onClose={() => setEditing(false)} />}
    </>
  );
};

export default TeamSettings;
