import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const DECIMALS_BY_FIELD = { games: 0, wins: 0, points: 0, sportsmanshipAvg: 1 };

/** Games, wins, points and sportsmanship in a row. `isOnColor` makes the text black. */
const CareerFigures = ({ totals, isOnColor }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap style={styles.row}>
      {Object.entries(DECIMALS_BY_FIELD).map(([field, decimals]) => (
        <Stack key={field} accessible gap="none" align="center" style={styles.figure}>
          <Text variant={isOnColor ? 'title' : 'figure'} tone={isOnColor ? 'onAccent' : 'text'}>
            {format.number(totals[field], decimals)}
          </Text>
          <Text variant="label" tone={isOnColor ? 'onAccent' : 'muted'}>
            {t(`cards.figures.${field}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ row: { alignSelf: 'stretch' }, figure: { flexGrow: 1, minWidth: 52 } });

export default CareerFigures;
