import { MEMBER_STATES } from '@pinnie/rules/clubs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin, useMe } from '../../../api';
import { Button, Card, Columns, Loaded, Screen, Section, Text, WaitingBadge } from '../../../components';
import CrestHero from '../../../components/CrestHero';
import { getClubRecord, getMemberRecord, useClub } from '../clubsApi';
import ClubEvents from '../components/ClubEvents';
import ClubMembers from '../components/ClubMembers';
import ClubRequests from '../components/ClubRequests';
import ClubSheet from '../components/ClubSheet';
import MembershipBadge from '../components/MembershipBadge';
import MembershipButton from '../components/MembershipButton';

const isMember = club => MEMBER_STATES.includes(club.myState);

const ClubHero = ({ club, onEdit }) => {
  const { t } = useTranslation();
  const me = useMe();
  const isAdmin = useIsAdmin();
  const badges = (
    <>
      <MembershipBadge state={club.myState} />
      <WaitingBadge record={getMemberRecord(club.id, me.id)} />
      <WaitingBadge record={getClubRecord(club.id)} />
    </>
  );
  const editButton = <Button kind="secondary" icon="pencil" label={t('clubs.editClub')} onPress={onEdit} />;
  const actions = isAdmin ? editButton : !isMember(club) && <MembershipButton club={club} />;
  const subtitle = t('clubs.memberCount', { count: club.memberCount });
  return <CrestHero name={club.name} color={club.color} subtitle={subtitle} badges={badges} actions={actions} />;
};

const ClubSide = ({ club }) => {
  const isAdmin = useIsAdmin();
  return (
    <>
      <ClubMembers club={club} />
      {(isAdmin || isMember(club)) && <MembershipButton club={club} />}
    </>
  );
};

const ClubScreen = ({ route }) => {
  const { t } = useTranslation();
  const read = useClub(route.params.id);
  const [isEditing, setEditing] = useState(false);
  const hero = read.data && <ClubHero club={read.data} onEdit={() => setEditing(true)} />;

  return (
    <Screen title={read.data?.name ?? t('clubs.club')} hero={hero}>
      <Loaded read={read}>
        {club => (
          <Columns side={<ClubSide club={club} />} sideWidth={360}>
            {Boolean(club.description) && (
              <Section title={t('clubs.about')}>
                <Card>
                  <Text>{club.description}</Text>
                </Card>
              </Section>
            )}
            {club.requestCount > 0 && <ClubRequests club={club} />}
            <ClubEvents club={club} />
            {isEditing && <ClubSheet club={club} onClose={() => setEditing(false)} />}
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
};

export default ClubScreen;
