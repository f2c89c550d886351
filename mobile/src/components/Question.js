import { useEffect, useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import { prompts } from './prompts';
import SheetFrame from './SheetFrame';
import Text from './Text';

// iOS presents a modal over another only from inside it. The app root and every open sheet therefore mount a Question,
// and the most recently mounted instance renders it.
const instanceIds = [];

export const useHasOpenSheet = () => useSyncExternalStore(prompts.subscribe, () => instanceIds.length > 1);

const Question = () => {
  const { t } = useTranslation();
  const instanceId = useId();
  const { question } = useSyncExternalStore(prompts.subscribe, prompts.read);
  useEffect(() => {
    instanceIds.push(instanceId);
    prompts.set({});
    return () => {
      instanceIds.splice(instanceIds.indexOf(instanceId), 1);
      prompts.set({});
    };
  }, [instanceId]);

  if (!question || instanceIds.at(-1) !== instanceId) return null;
  const answer = agrees => () => {
    prompts.set({ question: null });
    question.resolve(agrees);
  };
  const buttons = question.action && (
    <>
      <Button kind="secondary" label={question.cancel ?? t('common.cancel')} onPress={answer(false)} />
      <Button kind={question.isDestructive ? 'danger' : 'primary'} label={question.action} onPress={answer(true)} />
    </>
  );
  return (
    <SheetFrame title={question.title} onClose={answer(false)} footer={buttons}>
      <Text tone="muted">{question.body}</Text>
    </SheetFrame>
  );
};

export default Question;
