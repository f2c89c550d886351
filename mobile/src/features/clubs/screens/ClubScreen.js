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
  const actions = (
    <>
      <MembershipButton club={club} />
      {isAdmin && <Button kind="secondary" icon="pencil" label={t('clubs.editClub')} onPress={onEdit} />}
    </>
  );
  const subtitle = t('clubs.memberCount', { count: club.memberCount });
  return <CrestHero name={club.name} color={club.color} subtitle={subtitle} badges={badges} actions={actions} />;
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
          <Columns side={<ClubMembers club={club} />} sideWidth={360}>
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
