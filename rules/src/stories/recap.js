import orderBy from 'lodash/orderBy.js';

const CLOSE_MAX_SHARE = 0.1;
const WIDE_MIN_SHARE = 0.5;
const WIDE_MIN_MARGIN = 4;
const HIGHLIGHT_COUNT = 2;

/** Returns 'tie', 'close', 'clear' or 'wide'. The margin is relative to the winning score, so it suits any sport. */
export function classifyMargin({ homeScore, awayScore }) {
  const margin = Math.abs(homeScore - awayScore);
  if (margin === 0) return 'tie';
  const share = margin / Math.max(homeScore, awayScore);
  if (margin === 1 || share <= CLOSE_MAX_SHARE) return 'close';
  return margin >= WIDE_MIN_MARGIN && share >= WIDE_MIN_SHARE ? 'wide' : 'clear';
}

/** The two stats in `values` that add most to the fantasy score, as `{ stat, value }`. Penalties are never selected. */
export function selectHighlights(sport, values) {
  const highlights = sport.stats
    .map(stat => ({ stat, value: values[stat.key] ?? 0 }))
    .filter(({ stat, value }) => value > 0 && stat.fantasy >= 0);
  return orderBy(highlights, ({ stat, value }) => value * stat.fantasy, 'desc').slice(0, HIGHLIGHT_COUNT);
}
