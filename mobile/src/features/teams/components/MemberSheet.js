import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import { List, PagedList, Sheet, Text, confirm } from '../../../components';
import { useLeagueTeams, useTeamActions } from '../teamsApi';
import ActionRow from './ActionRow';
import TeamRow from './TeamRow';

const MoveTargets = ({ team, onSelect }) => {
  const { t } = useTranslation();
  const list = useLeagueTeams(team.leagueId);
  const targets = list.items.filter(target => target.id !== team.id && target.rosterSize < target.maxRoster);
  return (
    <PagedList list={{ ...list, items: targets }} empty={<Text tone="muted">{t('teams.member.noMoveTarget')}</Text>}>
      {() => (
        <List>
          {targets.map(target => (
            <TeamRow
              key={target.id}
              team={target}
              subtitle={`${target.divisionName} · ${t('teams.rosterSize', { size: target.rosterSize, max: target.maxRoster })}`}
              onPress={() => onSelect(target)}
            />
          ))}
        </List>
      )}
    </PagedList>
  );
};

const MemberSheet = ({ team, member, onClose }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const actions = useTeamActions(team);
  const [isMoving, setMoving] = useState(false);
  const values = { name: member.displayName, team: team.name };

  async function assignCaptain() {
    const isConfirmed = await confirm({
      title: t('teams.member.captainTitle', values),
      body: t('teams.member.captainBody'),
      action: t('teams.member.makeCaptain'),
    });
    if (!isConfirmed) return;
    onClose();
    await actions.assignCaptain(member);
  }

  async function removeMember() {
    const warnings = [
      t('teams.member.removeBody'),
      member.isCaptain && t('teams.member.removeCaptain'),
      team.rosterSize <= team.minRoster && t('teams.member.removeBelowMinimum', { min: team.minRoster }),
    ];
    const isConfirmed = await confirm({
      title: t('teams.member.removeTitle', values),
      body: warnings.filter(Boolean).join(' '),
      action: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await actions.removeMember(member);
  }

  function moveMember(target) {
    onClose();
    return actions.moveMember(member, target.id);
  }

  return (
    <Sheet title={isMoving ? t('teams.member.moveTitle', values) : member.displayName} onClose={onClose}>
      {isMoving ? (
        <MoveTargets team={team} onSelect={moveMember} />
      ) : (
        <List>
          {!member.isCaptain && (
            <ActionRow icon="crown" tone="accent" title={t('teams.member.makeCaptain')} onPress={assignCaptain} />
          )}
          {isAdmin && (
            <ActionRow icon="swap-horizontal" title={t('teams.member.move')} onPress={() => setMoving(true)} />
          )}
          <ActionRow icon="account-remove" tone="loss" title={t('teams.member.remove')} onPress={removeMember} />
        </List>
      )}
    </Sheet>
  );
};

export default MemberSheet;
