import { getLevel } from '@pinnie/rules/cards';
import { FANTASY_METRIC } from '@pinnie/rules/stats';
import { t } from 'i18next';

export function formatLevel(xp) {
  const { level, rank } = getLevel(xp);
  return t('cards.level', { level, rank: t(`cards.ranks.${rank}`) });
}

export const getMetricName = (sport, key) =>
  key === FANTASY_METRIC ? t('cards.fantasy') : sport.stats.find(stat => stat.key === key)?.name;

/** `name` is null for a playoff game that had no opponent. */
export const formatOpponent = name => (name ? t('cards.versus', { name }) : t('cards.walkover'));
