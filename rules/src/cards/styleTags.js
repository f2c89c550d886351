import meanBy from 'lodash/meanBy.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import uniqBy from 'lodash/uniqBy.js';
import { hasPlayed, isWin } from '../awards/lines.js';

const MIN_GAME_COUNT = 3;

// Each row is [tag code, sport, stat, minimum average a game].
const STAT_TAGS = [
  ['sharpshooter', 'basketball', 'threes', 1.5],
  ['rebounder', 'basketball', 'rebounds', 5],
  ['playmaker', 'basketball', 'assists', 3],
  ['playmaker', 'soccer', 'assists', 0.7],
  ['playmaker', 'hockey', 'assists', 0.7],
  ['playmaker', 'ultimate', 'assists', 1.5],
  ['playmaker', 'volleyball', 'assists', 4],
  ['playmaker', 'football', 'touchdownPasses', 1],
  ['stopper', 'soccer', 'saves', 3],
  ['stopper', 'hockey', 'saves', 3],
  ['stopper', 'volleyball', 'digs', 4],
  ['stopper', 'ultimate', 'blocks', 1],
  ['stopper', 'football', 'flagPulls', 3],
  ['stopper', 'dodgeball', 'catches', 1],
  ['bigServer', 'volleyball', 'aces', 1.5],
  ['bigServer', 'tennis', 'aces', 2],
  ['bigServer', 'badminton', 'aces', 2],
  ['bigServer', 'pickleball', 'aces', 2],
  ['slugger', 'softball', 'hits', 2],
  ['slugger', 'kickball', 'hits', 2],
];

/** The mean of `getValue` over `lines`, or 0 when there are fewer than `MIN_GAME_COUNT`. */
const getAverage = (lines, getValue) => (lines.length >= MIN_GAME_COUNT ? meanBy(lines, getValue) : 0);

function getScoringPercent(lines) {
  const teamPoints = sumBy(lines, 'teamScore');
  if (lines.length < MIN_GAME_COUNT || teamPoints === 0) return 0;
  return Math.min(100, round((100 * sumBy(lines, 'points')) / teamPoints));
}

/** The tags that a player's lines earn, as `{ code, value, threshold, sport?, stat? }`, in display order. */
export function computeStyleTags(lines) {
  const playedLines = lines.filter(hasPlayed);
  const ratedLines = playedLines.filter(line => line.sportsmanship !== null);
  const statTags = STAT_TAGS.map(([code, sport, stat, threshold]) => {
    const sportLines = playedLines.filter(line => line.sport === sport);
    const average = getAverage(sportLines, line => line.countedValues[stat] ?? 0);
    return { code, sport, stat, threshold, value: round(average, 1) };
  });
  const candidates = [
    { code: 'goToScorer', threshold: 25, value: getScoringPercent(playedLines) },
    { code: 'captain', threshold: MIN_GAME_COUNT, value: playedLines.filter(line => line.wasCaptain).length },
    { code: 'onFire', threshold: 3, value: takeRightWhile(playedLines, isWin).length },
    ...statTags,
    { code: 'fairPlayer', threshold: 4.5, value: round(getAverage(ratedLines, 'sportsmanship'), 1) },
    { code: 'allRounder', threshold: 3, value: uniqBy(playedLines, 'sport').length },
    { code: 'reliable', threshold: 90, value: round(getAverage(lines, line => (hasPlayed(line) ? 100 : 0))) },
  ];
  const earnedTags = candidates.filter(tag => tag.value >= tag.threshold);
  return uniqBy(earnedTags, 'code');
}
