import clamp from 'lodash/clamp.js';
import { MAX_SCORE } from '../games/index.js';
import { pointsOf } from '../sports/index.js';

// Sports in which one play can add more than one of a stat. Every other sport has one key for each stat.
const KEY_VALUES_BY_SPORT = new Map([
  [
    'basketball',
    [{ points: 1 }, { points: 2 }, { points: 3, threes: 1 }, { assists: 1 }, { rebounds: 1 }, { fouls: 1 }],
  ],
  [
    'football',
    [
      { touchdowns: 1 },
      { extraPoints: 1 },
      { extraPoints: 2 },
      { touchdownPasses: 1 },
      { interceptions: 1 },
      { flagPulls: 1 },
    ],
  ],
]);

const TEAM_POINT_KEY = { statKey: null, values: {}, points: 1 };

/** Returns the keys for `sport`. Each adds `values` to a player's stat line and `points` to the team's score. */
export function listKeypadKeys(sport) {
  const keyValues = KEY_VALUES_BY_SPORT.get(sport.key) ?? sport.stats.map(stat => ({ [stat.key]: 1 }));
  const keys = keyValues.map(values => ({ statKey: Object.keys(values)[0], values, points: pointsOf(sport, values) }));
  return keys.some(key => key.points > 0) ? keys : [TEAM_POINT_KEY, ...keys];
}

const addClamped = (value, delta) => clamp((value ?? 0) + delta, 0, MAX_SCORE);

function addValues(values, deltas, sign) {
  const sums = { ...values };
  for (const [statKey, delta] of Object.entries(deltas)) {
    sums[statKey] = addClamped(sums[statKey], sign * delta);
    // Any stat line puts its player in the line-up, so an undone press must not leave a zero behind.
    if (sums[statKey] === 0) delete sums[statKey];
  }
  return sums;
}

function addKeyPress(scoresheet, { side, userId, key }, sign) {
  const scores = { homeScore: scoresheet.homeScore ?? 0, awayScore: scoresheet.awayScore ?? 0 };
  scores[`${side}Score`] = addClamped(scores[`${side}Score`], sign * key.points);
  const players = scoresheet.players.map(player =>
    userId && player.userId === userId ? { ...player, values: addValues(player.values, key.values, sign) } : player,
  );
  return { ...scoresheet, ...scores, players };
}

/** Returns `scoresheet` after `keyPress`, which is `{ side, userId, key }`. A null `userId` credits only the team. */
export const applyKeyPress = (scoresheet, keyPress) => addKeyPress(scoresheet, keyPress, 1);

export const revertKeyPress = (scoresheet, keyPress) => addKeyPress(scoresheet, keyPress, -1);
