import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { prompts } from './prompts';
import Question from './Question';

const PromptHost = () => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { toast, update } = useSyncExternalStore(prompts.subscribe, prompts.read);
  const look = { visible: true, style: styles.snackbar, wrapperStyle: [styles.wrapper, !isWide && styles.aboveTabs] };
  const dismissUpdate = () => prompts.set({ update: null });

  return (
    <>
      <Question />
      {toast && (
        <Snackbar
          key={toast.id}
          {...look}
          duration={toast.action ? 8000 : 4000}
          action={toast.action}
          pointerEvents={toast.action ? 'box-none' : 'none'}
          onDismiss={() => prompts.set({ toast: null })}
        >
          {toast.message}
        </Snackbar>
      )}
      {update && !toast && (
        <Snackbar
          {...look}
          duration={Infinity}
          action={{ label: t('common.reload'), onPress: update }}
          onDismiss={dismissUpdate}
          onIconPress={dismissUpdate}
          iconAccessibilityLabel={t('common.close')}
        >
          {t('common.updateReady')}
        </Snackbar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  aboveTabs: { bottom: 68 },
  snackbar: { width: '92%', maxWidth: 480, borderRadius: radius.button },
});

export default PromptHost;
