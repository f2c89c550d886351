import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ProgressBar, Screen, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDraftWrites } from '../scheduleApi';

const GeneratingView = ({ draft }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { generateDraft, discardDraft } = useDraftWrites(draft);
  const discardButton = <Button kind="quiet" label={t('schedule.discard')} onPress={discardDraft} />;

  return (
    <Screen title={t('schedule.title')}>
      {draft.status === 'failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="loss"
          title={t('schedule.failed')}
          body={t('schedule.failedBody')}
          action={{ label: t('schedule.generateAgain'), onPress: () => generateDraft(draft.settings) }}
        >
          {discardButton}
        </EmptyState>
      ) : (
        <EmptyState icon="calendar-sync" title={t('schedule.generating')} body={t('schedule.generatingBody')}>
          <Stack gap="sm" align="center" style={styles.progress}>
            <ProgressBar label={t('schedule.generating')} share={draft.progress} height={8} />
            <Text variant="figure" tone="accent">
              {format.percent(draft.progress)}
            </Text>
          </Stack>
          {discardButton}
        </EmptyState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ progress: { width: '100%', maxWidth: 380 } });

export default GeneratingView;
