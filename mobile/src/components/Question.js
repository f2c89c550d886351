import { useEffect, useId, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import { prompts } from './prompts';
import SheetFrame from './SheetFrame';
import Text from './Text';

// iOS shows a modal over another only from inside it, so every open sheet has a place for a question, and the newest asks.
const places = [];

const Question = () => {
  const { t } = useTranslation();
  const place = useId();
  const { question } = useSyncExternalStore(prompts.subscribe, prompts.read);
  useEffect(() => {
    places.push(place);
    return () => {
      places.splice(places.indexOf(place), 1);
      prompts.set({});
    };
  }, [place]);

  if (!question || places.at(-1) !== place) return null;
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
