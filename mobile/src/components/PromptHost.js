import { useTranslation } from 'react-i18next';
import { updatePrompts, usePrompts } from './prompts';
import Question from './Question';
import Snackbar from './Snackbar';

/** Renders questions and snackbars. A modal covers the app's root, so each open sheet has a host with its `sheetId`. */
const PromptHost = ({ sheetId }) => {
  const { t } = useTranslation();
  const { toast, question, update, sheetIds } = usePrompts();
  const isInSheet = sheetId !== undefined;
  const isTopmost = sheetIds.at(-1) === sheetId;
  const showsToast = toast !== null && toast.sheetIds.findLast(id => sheetIds.includes(id)) === sheetId;
  const dismissUpdate = () => updatePrompts({ update: null });

  return (
    <>
      {question && isTopmost && <Question question={question} isInSheet={isInSheet} />}
      {showsToast && (
        <Snackbar
          key={toast.id}
          message={toast.message}
          isInSheet={isInSheet}
          duration={toast.action ? 8000 : 4000}
          action={toast.action}
          pointerEvents={toast.action ? 'box-none' : 'none'}
          onDismiss={() => updatePrompts({ toast: null })}
        />
      )}
      {update && !toast && !isInSheet && (
        <Snackbar
          message={t('common.updateReady')}
          duration={Infinity}
          action={{ label: t('common.reload'), onPress: update }}
          onDismiss={dismissUpdate}
          onIconPress={dismissUpdate}
          iconAccessibilityLabel={t('common.close')}
        />
      )}
    </>
  );
};

export default PromptHost;
