import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Grid, Loaded, Screen } from '../../../components';
import VenueCard from '../components/VenueCard';
import VenueSheet from '../components/VenueSheet';
import { usePendingVenues, useVenues } from '../venuesApi';

const NEW_VENUE = { name: '', hours: [], closedDates: [] };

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
      <Loaded read={read}>
        {() =>
          venues.length ? (
            <Grid>
              {venues.map(venue => (
                <VenueCard key={venue.name} venue={venue} onPress={() => setEditedVenue(venue)} />
              ))}
            </Grid>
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
