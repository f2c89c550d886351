import { MAX_STATS, sportSchema } from '@pinnie/rules/sports';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  Button,
  Card,
  ColorField,
  FormSheet,
  IconButton,
  Row,
  Section,
  Text,
  TextField,
  confirm,
  useForm,
} from '../../../components';
import SportIconField from './SportIconField';

const NEW_STAT = { name: '', short: '', scores: 0, fantasy: 1 };
const NEW_SPORT = { name: '', icon: 'whistle', color: 'teal', playersNeeded: 5, stats: [{ ...NEW_STAT, scores: 1 }] };

const StatFields = ({ form }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'stats' });
  return (
    <Section title={t('sports.stats')}>
      <Text variant="caption" tone="muted">
        {t('sports.statsHint')}
      </Text>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Row align="flex-end">
            <TextField grow form={form} name={`stats.${index}.name`} label={t('sports.fields.statName')} />
            {fields.length > 1 && (
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={t('sports.removeStat', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </Row>
          <Row align="flex-start">
            <TextField
              grow
              form={form}
              name={`stats.${index}.short`}
              label={t('sports.fields.short')}
              autoCapitalize="characters"
            />
            <TextField
              grow
              form={form}
              name={`stats.${index}.scores`}
              label={t('sports.fields.scores')}
              kind="number"
            />
            <TextField
              grow
              form={form}
              name={`stats.${index}.fantasy`}
              label={t('sports.fields.fantasy')}
              kind="signed"
            />
          </Row>
        </Card>
      ))}
      {fields.length < MAX_STATS && (
        <Button kind="dashed" icon="plus" label={t('sports.addStat')} onPress={() => append(NEW_STAT)} />
      )}
    </Section>
  );
};

/** Edits one of the school's own sports, or adds one if `sport` is undefined. */
const SportSheet = ({ sport, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();

  const form = useForm(sportSchema, sport ?? NEW_SPORT, async data => {
    const request = sport ? { method: 'PUT', url: `/sports/${sport.key}` } : { method: 'POST', url: '/sports' };
    const label = t('sports.saveLabel', { sport: data.name });
    await send({ ...request, data, record: 'sports', label }, { done: t('common.saved') });
    onClose();
  });

  async function deleteSport() {
    const label = t('sports.delete', { sport: sport.name });
    if (
      !(await confirm({ title: label, body: t('sports.deleteBody'), action: t('common.delete'), isDestructive: true }))
    )
      return;
    try {
      await send(
        { method: 'DELETE', url: `/sports/${sport.key}`, record: 'sports', label },
        { done: t('sports.deleted') },
      );
      onClose();
    } catch (error) {
      form.setError('root', { message: error.message });
    }
  }

  return (
    <FormSheet form={form} title={sport?.name ?? t('sports.add')} width={600} onClose={onClose}>
      <TextField form={form} name="name" label={t('sports.fields.name')} autoCapitalize="words" />
      <TextField form={form} name="playersNeeded" label={t('leagues.fields.playersNeeded')} kind="number" />
      <SportIconField form={form} name="icon" label={t('sports.fields.icon')} />
      <ColorField form={form} name="color" label={t('sports.fields.color')} />
      <StatFields form={form} />
      {sport && <Button kind="danger" label={t('sports.delete', { sport: sport.name })} onPress={deleteSport} />}
    </FormSheet>
  );
};

export default SportSheet;
