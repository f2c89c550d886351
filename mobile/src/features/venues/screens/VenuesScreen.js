import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Grid,
  Icon,
  IconDisc,
  List,
  ListRow,
  Loaded,
  Screen,
  Section,
  WaitingBadge,
} from '../../../components';
import SetupBanner from '../../tonight/components/SetupBanner';
import VenueCard from '../components/VenueCard';
import VenueSheet from '../components/VenueSheet';
import { getVenueRecord, usePendingVenues, useVenues } from '../venuesApi';

const NEW_VENUE = { name: '', hours: [], closedDates: [] };

const VenueGroups = ({ venues, onEdit }) => {
  const { t } = useTranslation();
  const [restrictedVenues, unrestrictedVenues] = partition(
    venues,
    venue => venue.hours.length + venue.closedDates.length > 0,
  );
  return (
    <>
      {restrictedVenues.length > 0 && (
        <Grid>
          {restrictedVenues.map(venue => (
            <VenueCard key={venue.name} venue={venue} onPress={() => onEdit(venue)} />
          ))}
        </Grid>
      )}
      {unrestrictedVenues.length > 0 && (
        <Section title={t('venues.openAnyTime')}>
          <Grid>
            {unrestrictedVenues.map(venue => (
              <List key={venue.name}>
                <ListRow
                  start={<IconDisc icon="map-marker" tone="muted" />}
                  title={venue.name}
                  subtitle={t('venues.setHours')}
                  badge={<WaitingBadge record={getVenueRecord(venue)} />}
                  end={<Icon name="pencil-outline" tone="muted" />}
                  onPress={() => onEdit(venue)}
                />
              </List>
            ))}
          </Grid>
        </Section>
      )}
    </>
  );
};

const VenuesScreen = () => {
  const { t } = useTranslation();
  const read = useVenues();
  const venues = usePendingVenues(read.data?.items ?? []);
  const [editedVenue, setEditedVenue] = useState(null);
  const addAction = { icon: 'plus', label: t('venues.add'), onPress: () => setEditedVenue(NEW_VENUE) };

  return (
    <Screen
      title={t('venues.title')}
      subtitle={t('venues.subtitle')}
      actions={venues.length > 0 && <Button {...addAction} />}
    >
      <SetupBanner screenStepKey="venues" />
      <Loaded read={read}>
        {() =>
          venues.length ? (
            <VenueGroups venues={venues} onEdit={setEditedVenue} />
          ) : (
            <EmptyState icon="map-marker" title={t('venues.empty')} body={t('venues.emptyBody')} action={addAction} />
          )
        }
      </Loaded>
      {editedVenue && <VenueSheet venue={editedVenue} venues={venues} onClose={() => setEditedVenue(null)} />}
    </Screen>
  );
};

export default VenuesScreen;
