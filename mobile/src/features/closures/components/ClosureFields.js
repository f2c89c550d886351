import { CLOSURE_STATUSES, REASON_MAX } from '@pinnie/rules/closures';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Labeled, Pills, PillsField, TextField, TimeField, asField } from '../../../components';
import FieldRow from '../../leagues/components/FieldRow';
import VenuePills from './VenuePills';

const VenuesField = asField(VenuePills);

// Fits a time beside its Clear button.
const CLEARABLE_TIME_MIN_WIDTH = 170;

const REASON_ICONS = {
  lightning: 'weather-lightning',
  rain: 'weather-pouring',
  snow: 'snowflake',
  heat: 'thermometer-high',
  facility: 'door-closed-lock',
};

const ClosureFields = ({ form, venueNames }) => {
  const { t } = useTranslation();
  const { status, reason, fromTime, toTime } = useWatch({ control: form.control });
  const reasonOptions = Object.entries(REASON_ICONS).map(([key, icon]) => ({
    icon,
    label: t(`closures.reasons.${key}`),
    value: t(`closures.reasons.${key}Text`),
  }));

  return (
    <>
      <Card>
        <Labeled label={t('closures.commonReasons')}>
          <Pills
            label={t('closures.commonReasons')}
            options={reasonOptions}
            value={reason}
            onChange={text => form.setValue('reason', text, { shouldDirty: true, shouldValidate: true })}
          />
        </Labeled>
        <TextField
          form={form}
          name="reason"
          label={t('closures.reason')}
          limit={REASON_MAX}
          placeholder={t('closures.reasonPlaceholder')}
        />
      </Card>
      <Card>
        <VenuesField
          form={form}
          name="venues"
          label={t('common.menu.venues')}
          names={venueNames}
          allLabel={t('closures.allVenues')}
        />
        <DateField form={form} name="date" label={t('closures.date')} />
        <FieldRow minWidth={fromTime || toTime ? CLEARABLE_TIME_MIN_WIDTH : undefined}>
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
        </FieldRow>
        <PillsField
          form={form}
          name="status"
          label={t('closures.outcome')}
          hint={t(`closures.statusHint.${status}`)}
          options={CLOSURE_STATUSES.map(value => ({ value, label: t(`closures.statusAction.${value}`) }))}
        />
      </Card>
    </>
  );
};

export default ClosureFields;
