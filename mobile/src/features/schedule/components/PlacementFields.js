import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components';
import SuggestedTextField from '../../../components/form/SuggestedTextField';
import { useVenues } from '../../venues/venuesApi';

const MAX_SUGGESTIONS = 12;

const PlacementFields = ({ form }) => {
  const { t } = useTranslation();
  const venues = useVenues().data?.items ?? [];
  return (
    <>
      <DateTimeField form={form} name="startsAt" label={t('schedule.starts')} />
      <SuggestedTextField
        form={form}
        name="venue"
        label={t('schedule.venue')}
        placeholder={t('rules.games.unannounced')}
        suggestions={venues.slice(0, MAX_SUGGESTIONS).map(venue => venue.name)}
        suggestionsLabel={t('venues.title')}
      />
    </>
  );
};

export default PlacementFields;
