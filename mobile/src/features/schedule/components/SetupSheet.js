import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Sheet } from '../../../components';
import { useVenues } from '../../venues/venuesApi';
import { useUnfinishedLeagues } from '../scheduleApi';
import SetupForm from './SetupForm';

/** Loads the leagues and venues first, since the form's initial values depend on them. */
const SetupSheet = props => {
  const { t } = useTranslation();
  const leagues = useUnfinishedLeagues();
  const venues = useVenues();
  const venueNames = venues.data?.items.map(venue => venue.name) ?? [];
  const areVenuesPending = !venues.data && !venues.error;
  const hasRequestedLeague = !props.leagueId || leagues.items.some(league => league.id === props.leagueId);
  if (leagues.items.length > 0 && hasRequestedLeague && !areVenuesPending)
    return <SetupForm leagues={leagues.items} venueNames={venueNames} {...props} />;

  return (
    <Sheet title={t('schedule.plan')} onClose={props.onClose}>
      <Loaded read={leagues.isFetching || areVenuesPending ? {} : leagues}>
        {() => (
          <EmptyState
            icon="trophy-outline"
            title={t('schedule.noLeagues')}
            body={t('schedule.noLeaguesBody')}
            action={{ label: t('schedule.goToLeagues'), to: '/admin/leagues', onPress: props.onClose }}
          />
        )}
      </Loaded>
    </Sheet>
  );
};

export default SetupSheet;
