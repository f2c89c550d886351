import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '../../../components';
import { useAttendanceActions } from '../attendanceApi';

/** `answer` is true, false or null (unanswered). */
const AnswerButtons = ({ game, answer }) => {
  const { t } = useTranslation();
  const { saveAnswer } = useAttendanceActions(game);
  const getProps = (isAttending, label, icon) => ({
    label,
    onPress: () => saveAnswer(isAttending),
    ...(answer === isAttending && { icon, accessibilityLabel: t('attendance.selected', { label }) }),
  });
  return (
    <>
      {answer === null && (
        <Text variant="strong" tone="accent">
          {t('attendance.question')}
        </Text>
      )}
      <Row>
        <Button grow kind={answer ? 'primary' : 'secondary'} {...getProps(true, t('attendance.yes'), 'check')} />
        <Button
          grow
          kind={answer === false ? 'danger' : 'secondary'}
          {...getProps(false, t('attendance.no'), 'close')}
        />
      </Row>
    </>
  );
};

export default AnswerButtons;
