import { CLOSURE_STATUSES, REASON_MAX } from '@pinnie/rules/closures';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Grid, Pills, PillsField, Stack, TextField, TimeField, asField } from '../../../components';
import VenuePills from './VenuePills';

const VenuesField = asField(VenuePills);

const REASON_ICONS = {
  lightning: 'weather-lightning',
  rain: 'weather-pouring',
  snow: 'snowflake',
  heat: 'thermometer-high',
  facility: 'door-closed-lock',
};

const ClosureFields = ({ form, venueNames }) => {
  const { t } = useTranslation();
  const [status, reason] = useWatch({ control: form.control, name: ['status', 'reason'] });
  const reasonOptions = Object.entries(REASON_ICONS).map(([key, icon]) => ({
    icon,
    label: t(`closures.reasons.${key}`),
    value: t(`closures.reasons.${key}Text`),
  }));

  return (
    <>
      <Card gap="lg">
        <DateField form={form} name="date" label={t('closures.date')} />
        <Grid min={200}>
          <TimeField
            form={form}
            name="fromTime"
            label={t('closures.from')}
            placeholder={t('closures.dayStart')}
            clearable
          />
          <TimeField
            form={form}
            name="toTime"
            label={t('closures.until')}
            placeholder={t('closures.dayEnd')}
            clearable
          />
        </Grid>
        <VenuesField
          form={form}
          name="venues"
          label={t('common.menu.venues')}
          names={venueNames}
          allLabel={t('closures.allVenues')}
        />
      </Card>
      <Card gap="lg">
        <PillsField
          form={form}
          name="status"
          label={t('closures.outcome')}
          hint={t(`closures.statusHint.${status}`)}
          options={CLOSURE_STATUSES.map(value => ({ value, label: t(`closures.statusAction.${value}`) }))}
        />
        <Stack gap="xs">
          <TextField
            form={form}
            name="reason"
            label={t('closures.reason')}
            limit={REASON_MAX}
            placeholder={t('closures.reasonPlaceholder')}
          />
          <Pills
            wrap
            label={t('closures.commonReasons')}
            options={reasonOptions}
            value={reason}
            onChange={text => form.setValue('reason', text, { shouldDirty: true, shouldValidate: true })}
          />
        </Stack>
      </Card>
    </>
  );
};

export default ClosureFields;
