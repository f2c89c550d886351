import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '../../../api';
import {
  EmptyState,
  IconButton,
  List,
  PagedList,
  PlayerRow,
  Section,
  Skeleton,
  WaitingBadge,
} from '../../../components';
import { getMemberRecord, useMembers } from '../clubsApi';
import MemberSheet from './MemberSheet';
import OfficerSheet from './OfficerSheet';

const ClubMembers = ({ club }) => {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const members = useMembers(club.id);
  const [selectedMember, setSelectedMember] = useState(null);
  const [isAppointing, setAppointing] = useState(false);
  const appointAction = isAdmin && { label: t('clubs.nameOfficer'), onPress: () => setAppointing(true) };
  const emptyTitle = t(club.memberCount ? 'clubs.privateMembers' : 'clubs.noMembers');

  function renderMember(member) {
    const isEditable = isAdmin || (club.canManage && member.state === 'member');
    const label = t('clubs.manageMember', { name: member.displayName });
    return (
      <PlayerRow
        key={member.userId}
        player={member}
        subtitle={member.state === 'officer' && t('clubs.states.officer')}
        badge={<WaitingBadge record={getMemberRecord(club.id, member.userId)} />}
        action={
          isEditable && (
            <IconButton icon="dots-vertical" tone="muted" label={label} onPress={() => setSelectedMember(member)} />
          )
        }
      />
    );
  }

  return (
    <Section title={t('clubs.members')} link={appointAction}>
      <PagedList
        list={members}
        skeleton={<Skeleton height={56} />}
        empty={<EmptyState icon="account-outline" title={emptyTitle} />}
      >
        {items => <List>{items.map(renderMember)}</List>}
      </PagedList>
      {selectedMember && <MemberSheet club={club} member={selectedMember} onClose={() => setSelectedMember(null)} />}
      {isAppointing && <OfficerSheet club={club} onClose={() => setAppointing(false)} />}
    </Section>
  );
};

export default ClubMembers;
