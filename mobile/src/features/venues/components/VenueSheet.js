import { venueKey } from '@pinnie/rules/games';
import { venueSchema } from '@pinnie/rules/venues';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  DateField,
  FormSheet,
  IconButton,
  Row,
  Stack,
  Text,
  TextField,
  confirm,
  useForm,
} from '../../../components';
import { space } from '../../../theme/theme';
import { useVenueWrites } from '../venuesApi';
import WeeklyHoursFields from './WeeklyHoursFields';

const NEW_ENTRIES = {
  hours: { weekdays: [0, 1, 2, 3, 4], fromTime: '18:00', toTime: '23:00' },
  closedDates: { firstDate: null, lastDate: null, reason: '' },
};

/** A list field whose entries can be added and removed. `children(prefix)` renders the fields of one entry. */
const EntryList = ({ form, name, children }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name });
  return (
    <Stack gap="sm">
      <Text variant="lead" level={3}>
        {t(`venues.${name}.title`)}
      </Text>
      <Text variant="caption" tone="muted">
        {t(`venues.${name}.hint`)}
      </Text>
      {fields.map((field, index) => (
        <Card key={field.id} style={styles.entry}>
          <Stack grow>{children(`${name}.${index}.`)}</Stack>
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={t(`venues.${name}.remove`)}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button
        kind="dashed"
        icon="plus"
        label={t(`venues.${name}.add`)}
        onPress={() => append(NEW_ENTRIES[name], { shouldFocus: false })}
      />
    </Stack>
  );
};

/** Edits `venue`, or creates one if its name is empty. Games refer to a venue by name, so the name cannot change. */
const VenueSheet = ({ venue, venues, onClose }) => {
  const { t } = useTranslation();
  const { saveVenue, deleteVenue } = useVenueWrites();
  const isNew = !venue.name;
  const form = useForm(venueSchema, venue, async values => {
    if (isNew && venues.some(({ name }) => venueKey(name) === venueKey(values.name))) {
      form.setError('name', { message: t('venues.nameTaken') });
      return;
    }
    await saveVenue(values);
    onClose();
  });

  async function confirmRemoval() {
    const title = t('venues.removeTitle', { venue: venue.name });
    if (!(await confirm({ title, body: t('venues.removeBody'), action: t('common.remove'), isDestructive: true })))
      return;
    await deleteVenue(venue);
    onClose();
  }

  return (
    <FormSheet form={form} width={600} title={isNew ? t('venues.add') : venue.name} onClose={onClose}>
      {isNew && (
        <TextField form={form} name="name" label={t('venues.name')} placeholder={t('venues.namePlaceholder')} />
      )}
      <EntryList form={form} name="hours">
        {prefix => <WeeklyHoursFields form={form} prefix={prefix} label={t('venues.days')} />}
      </EntryList>
      <EntryList form={form} name="closedDates">
        {prefix => (
          <>
            <Row align="flex-start" wrap>
              <Stack style={styles.date}>
                <DateField form={form} name={`${prefix}firstDate`} label={t('venues.firstClosed')} />
              </Stack>
              <Stack style={styles.date}>
                <DateField
                  clearable
                  form={form}
                  name={`${prefix}lastDate`}
                  label={t('venues.lastClosed')}
                  placeholder={t('venues.oneDay')}
                />
              </Stack>
            </Row>
            <TextField
              form={form}
              name={`${prefix}reason`}
              label={t('venues.reason')}
              placeholder={t('venues.reasonPlaceholder')}
            />
          </>
        )}
      </EntryList>
      {Boolean(venue.id) && <Button kind="danger" label={t('venues.remove')} onPress={confirmRemoval} />}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 0, padding: space.md, paddingRight: 0 },
  date: { flexGrow: 1, flexBasis: 180 },
});

export default VenueSheet;
