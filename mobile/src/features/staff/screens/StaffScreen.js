import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useSend } from '../../../api';
import {
  Button,
  EmptyState,
  Grid,
  IconButton,
  List,
  Loaded,
  PlayerRow,
  Screen,
  Section,
  Sheet,
  Text,
  WaitingBadge,
  confirm,
} from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import PlayerSearch from '../../players/components/PlayerSearch';
import AppointmentSheet, { formatLeague } from '../components/AppointmentSheet';
import { createRemovalWrite, getStaffRecord, useOptimisticMembers, useStaff } from '../staffApi';

const StaffRow = ({ member, leagues, isLastAdmin, onEdit }) => {
  const { t } = useTranslation();
  const send = useSend();
  const { isCompact } = useLayout();
  const isSelf = useMe().id === member.userId;
  const name = member.displayName;
  const assignedLeagues = member.role === 'admin' ? [] : leagues.filter(league => member.leagueIds.includes(league.id));
  const details = [
    !isCompact && member.email,
    ...assignedLeagues.map(formatLeague),
    isLastAdmin && t('staff.lastAdmin'),
  ];

  async function removeMember() {
    const isConfirmed = await confirm({
      title: t('staff.removeTitle', { name }),
      body: t(isSelf ? 'staff.removeSelfBody' : 'staff.removeBody'),
      action: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await send(createRemovalWrite(member), { done: t('staff.removed', { name }) });
  }

  return (
    <PlayerRow
      player={member}
      to={`/admin/players/${member.userId}`}
      subtitle={details.filter(Boolean).join('\n')}
      badge={<WaitingBadge record={getStaffRecord(member.userId)} />}
      action={
        !isLastAdmin && (
          <>
            <IconButton
              icon="pencil-outline"
              tone="muted"
              label={t('staff.edit', { name })}
              onPress={() => onEdit(member)}
            />
            <IconButton icon="account-remove" tone="loss" label={t('staff.remove', { name })} onPress={removeMember} />
          </>
        )
      }
    />
  );
};

const StaffLists = ({ staff, onEdit }) => {
  const { t } = useTranslation();
  const members = useOptimisticMembers(staff.items);

  function renderSection(role) {
    const roleMembers = members.filter(member => member.role === role);
    const isLastAdmin = role === 'admin' && roleMembers.length === 1;
    return (
      <Section key={role} title={t(`staff.sections.${role}`)}>
        <Text tone="muted">{t(`staff.descriptions.${role}`)}</Text>
        {roleMembers.length === 0 ? (
          <EmptyState icon="counter" title={t('staff.noScorekeepers')} body={t('staff.noScorekeepersBody')} />
        ) : (
          <List>
            {roleMembers.map(member => (
              <StaffRow
                key={member.userId}
                member={member}
                leagues={staff.leagues}
                isLastAdmin={isLastAdmin}
                onEdit={onEdit}
              />
            ))}
          </List>
        )}
      </Section>
    );
  }

  return (
    <Grid min={420} gap="xxl">
      {['admin', 'scorekeeper'].map(renderSection)}
    </Grid>
  );
};

const StaffScreen = () => {
  const { t } = useTranslation();
  const read = useStaff();
  const [isSearching, setSearching] = useState(false);
  const [editedMember, setEditedMember] = useState(null);

  function selectCandidate(player) {
    const existingMember = read.data.items.find(member => member.userId === player.userId);
    setSearching(false);
    setEditedMember(existingMember ?? { ...player, role: 'scorekeeper', leagueIds: [] });
  }

  return (
    <Screen
      title={t('common.menu.staff')}
      actions={
        <Button icon="account-plus" label={t('staff.add')} disabled={!read.data} onPress={() => setSearching(true)} />
      }
    >
      <Loaded read={read}>{staff => <StaffLists staff={staff} onEdit={setEditedMember} />}</Loaded>
      {isSearching && (
        <Sheet title={t('staff.add')} onClose={() => setSearching(false)}>
          <Text tone="muted">{t('staff.addBody')}</Text>
          <PlayerSearch onSelect={selectCandidate} />
        </Sheet>
      )}
      {editedMember && read.data && (
        <AppointmentSheet member={editedMember} leagues={read.data.leagues} onClose={() => setEditedMember(null)} />
      )}
    </Screen>
  );
};

export default StaffScreen;
