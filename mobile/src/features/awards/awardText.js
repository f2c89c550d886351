import { t } from 'i18next';

const DECIMALS_BY_HONOR = { topScorer: 0, mostValuable: 1, sportsmanship: 2 };

export function formatRarity({ holderShare }) {
  if (holderShare === 0) return t('awards.rarity.none');
  if (holderShare < 0.01) return t('awards.rarity.underOnePercent');
  return t('awards.rarity.percent', { percent: Math.round(holderShare * 100) });
}

export const formatProgress = ({ progress, threshold }) =>
  t('awards.countOfTotal', { current: Math.min(Math.floor(progress), threshold), total: threshold });

export const formatHonorValue = ({ code, value }, format) =>
  value === null
    ? null
    : t(`awards.honorValues.${code}`, { count: value, value: format.number(value, DECIMALS_BY_HONOR[code]) });
