import { getLineValue } from '@pinnie/rules/stats';
import { initialsOf } from '@pinnie/rules/text';
import { useTranslation } from 'react-i18next';
import { BarChart, Card, FormDiscs, Row, Stack, Text } from '../../../components';
import { getMetricName } from '../cardText';
import { useHasWideColumn } from '../useHasWideColumn';

const PHONE_GAME_COUNT = 7;
const FORM_GAME_COUNT = 5;

/** One bar for each of `games`, oldest first, labeled with the opponent's initials. */
const RecentGamesChart = ({ sport, games, metricKey, children }) => {
  const { t, i18n } = useTranslation();
  const isWide = useHasWideColumn();
  const bars = (isWide ? games : games.slice(-PHONE_GAME_COUNT)).map(game => ({
    key: game.gameId,
    label: game.opponentName ? initialsOf(game.opponentName) : '–',
    value: getLineValue(game, metricKey),
    text: getLineValue(game, metricKey).toLocaleString(i18n.language),
  }));
  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text variant="strong" level={2}>
            {t('cards.lastGames', { count: bars.length })}
          </Text>
          <Text variant="caption" tone="muted">
            {getMetricName(sport, metricKey)}
          </Text>
        </Stack>
        <FormDiscs results={games.slice(-FORM_GAME_COUNT).map(game => game.result)} />
      </Row>
      <BarChart bars={bars} />
      {children}
    </Card>
  );
};

export default RecentGamesChart;
