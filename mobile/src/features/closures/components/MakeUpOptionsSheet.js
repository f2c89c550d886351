import { makeUpQuerySchema } from '@pinnie/rules/closures';
import { useTranslation } from 'react-i18next';
import { DateField, FormSheet, asField, useForm } from '../../../components';
import { useVenues } from '../../venues/venuesApi';
import VenuePills from './VenuePills';

const VenuesField = asField(VenuePills);

const MakeUpOptionsSheet = ({ options, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const form = useForm(makeUpQuerySchema, options, onSubmit);
  const venueNames = useVenues().data?.items.map(venue => venue.name) ?? [];
  const placeholder = t('closures.makeUps.automatic');
  return (
    <FormSheet
      form={form}
      title={t('closures.makeUps.options')}
      action={t('closures.makeUps.proposeAgain')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="firstDate"
        label={t('closures.makeUps.firstDate')}
        placeholder={placeholder}
        clearable
      />
      <DateField
        form={form}
        name="lastDate"
        label={t('closures.makeUps.lastDate')}
        placeholder={placeholder}
        clearable
      />
      <VenuesField
        form={form}
        name="venues"
        label={t('common.menu.venues')}
        names={venueNames}
        allLabel={t('closures.makeUps.usualVenues')}
      />
    </FormSheet>
  );
};

export default MakeUpOptionsSheet;
