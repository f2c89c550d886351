import { fold } from '@pinnie/rules/text';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField, TextField } from '../../../components';
import SuggestedTextField from '../../../components/form/SuggestedTextField';

const MAX_SUGGESTIONS = 4;

/** The `title`, `startsAt`, `minutes` and `venue` fields of a class or a club event. `venues` are names to suggest. */
const SessionFields = ({ form, venues }) => {
  const { t } = useTranslation();
  const typedVenue = fold(useWatch({ control: form.control, name: 'venue' }));
  const suggestions = [...new Set(venues)].filter(venue => venue && fold(venue).includes(typedVenue));
  return (
    <>
      <TextField form={form} name="title" label={t('fitness.fields.title')} />
      <DateTimeField form={form} name="startsAt" label={t('fitness.fields.startsAt')} />
      <TextField form={form} name="minutes" kind="number" label={t('fitness.fields.minutes')} />
      <SuggestedTextField
        form={form}
        name="venue"
        label={t('fitness.fields.venue')}
        suggestions={suggestions.slice(0, MAX_SUGGESTIONS)}
        suggestionsLabel={t('fitness.fields.venueSuggestions')}
      />
    </>
  );
};

export default SessionFields;
