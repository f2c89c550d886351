import { venueKey } from '@pinnie/rules/games';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';
import { Card, DateField, PillsField, Section, ToggleField } from '../../../components';
import PlayingTimeFields from '../../leagues/components/PlayingTimeFields';
import { useVenues } from '../../venues/venuesApi';

const UNANNOUNCED_VENUE = 'TBA';

const PlacementFields = ({ form }) => {
  const { t } = useTranslation();
  const schoolVenues = useVenues().data?.items.map(venue => venue.name) ?? [];
  const venueNames = uniqBy([...form.formState.defaultValues.venues, ...schoolVenues], venueKey);
  const venueOptions = [
    ...venueNames.map(name => ({ value: name, label: name })),
    { value: UNANNOUNCED_VENUE, label: t('rules.games.unannounced') },
  ];
  return (
    <Section title={t('playoffs.placement')}>
      <Card gap="lg">
        <DateField form={form} name="firstDate" label={t('playoffs.fields.firstDate')} />
        <PlayingTimeFields form={form} />
        <PillsField
          multiple
          form={form}
          name="venues"
          label={t('playoffs.fields.venues')}
          hint={t('playoffs.venuesHint')}
          options={venueOptions}
        />
        <ToggleField
          form={form}
          name="oneRoundPerDay"
          label={t('playoffs.fields.oneRoundPerDay')}
          hint={t('playoffs.oneRoundPerDayHint')}
        />
      </Card>
    </Section>
  );
};

export default PlacementFields;
