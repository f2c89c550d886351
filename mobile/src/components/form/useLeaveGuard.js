import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { confirm } from '../prompts';

export const confirmDiscard = () =>
  confirm({
    title: t('common.discardTitle'),
    body: t('common.discardBody'),
    action: t('common.discard'),
    cancel: t('common.keepEditing'),
    isDestructive: true,
  });

/** Asks before a screen with an unsaved form is left. A form that stays after saving calls `form.reset(values)`. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (form.isSaving() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
