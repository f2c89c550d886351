import { useTranslation } from 'react-i18next';
import { FormDiscs, Row, Text } from '../../../components';

/** The score from one side's point of view, with its result. */
const GameResult = ({ line: { status, result, teamScore, opponentScore } }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <Text variant="strong" lines={1}>
        {status === 'forfeit' ? t('cards.forfeit') : `${teamScore}–${opponentScore}`}
      </Text>
      <FormDiscs results={[result]} />
    </Row>
  );
};

export default GameResult;
