import { ACHIEVEMENT_ICONS, TIERS, achievementSchema } from '@pinnie/rules/awards';
import pick from 'lodash/pick';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSend } from '../../../api';
import {
  Button,
  FormSheet,
  PillsField,
  Row,
  Tap,
  TextField,
  ToggleField,
  asField,
  confirm,
  useForm,
} from '../../../components';
import { colors } from '../../../theme/theme';
import { deleteAchievement, saveAchievement } from '../awardsApi';
import AchievementBadge from './AchievementBadge';
import CriteriaFields from './CriteriaFields';

const DEFAULT_VALUES = {
  title: '',
  description: '',
  icon: 'star',
  tier: 'bronze',
  measure: 'games',
  threshold: 5,
  sport: null,
  stat: null,
  isSecret: false,
};

const BadgePicker = ({ label, tier, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {ACHIEVEMENT_ICONS.map(icon => (
        <Tap
          key={icon}
          role="radio"
          aria-checked={icon === value}
          label={t(`awards.icons.${icon}`)}
          onPress={() => onChange(icon)}
        >
          <AchievementBadge icon={icon} tier={tier} size={48} isLocked={icon !== value} />
        </Tap>
      ))}
    </Row>
  );
};

const BadgeField = asField(BadgePicker);

/** Edits a custom `achievement`, or creates one when it has no `code`. */
const AchievementEditor = ({ achievement, onClose }) => {
  const { t } = useTranslation();
  const send = useSend();
  const defaultValues = { ...DEFAULT_VALUES, ...pick(achievement, Object.keys(DEFAULT_VALUES)) };
  const form = useForm(achievementSchema, defaultValues, async values => {
    await send(saveAchievement(achievement.code, values), { done: t('awards.editor.saved') });
    onClose();
  });
  const tier = useWatch({ control: form.control, name: 'tier' });
  const tierOptions = TIERS.map(value => ({ value, label: t(`awards.tiers.${value}`), dot: colors[value] }));

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('awards.editor.deleteTitle', { title: achievement.title }),
      body: t('awards.editor.deleteBody', { count: achievement.holderCount }),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await send(deleteAchievement(achievement), { done: t('awards.editor.deleted') });
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(achievement.code ? 'awards.editor.edit' : 'awards.editor.create')}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('awards.editor.name')} limit={40} />
      <CriteriaFields form={form} />
      <PillsField form={form} name="tier" label={t('awards.editor.tier')} options={tierOptions} />
      <BadgeField form={form} name="icon" label={t('awards.editor.badge')} tier={tier} />
      <TextField form={form} name="description" label={t('awards.editor.description')} limit={140} />
      <ToggleField
        form={form}
        name="isSecret"
        label={t('awards.categories.secret')}
        hint={t('awards.editor.secretHint')}
      />
      {Boolean(achievement.code) && <Button kind="danger" label={t('awards.editor.delete')} onPress={confirmDelete} />}
    </FormSheet>
  );
};

export default AchievementEditor;
