import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import Button from './Button';
import { updatePrompts } from './prompts';
import SheetFrame from './SheetFrame';
import SheetPanel from './SheetPanel';
import Text from './Text';

const InlineFrame = props => {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <SheetPanel {...props} />
    </View>
  );
};

const Question = ({ question, isInSheet }) => {
  const { t } = useTranslation();
  // An answer often closes the sheet too, and iOS can leave a modal on screen when two are dismissed at once.
  const Frame = isInSheet && Platform.OS === 'ios' ? InlineFrame : SheetFrame;

  function submitAnswer(isConfirmed) {
    updatePrompts({ question: null });
    question.resolve(isConfirmed);
  }

  const buttons = question.action && (
    <>
      <Button kind="secondary" label={question.cancel ?? t('common.cancel')} onPress={() => submitAnswer(false)} />
      <Button
        kind={question.isDestructive ? 'danger' : 'primary'}
        label={question.action}
        onPress={() => submitAnswer(true)}
      />
    </>
  );
  return (
    <Frame title={question.title} onClose={() => submitAnswer(false)} footer={buttons}>
      <Text tone="muted">{question.body}</Text>
    </Frame>
  );
};

export default Question;
