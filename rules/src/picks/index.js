import { sideOf, winnerSide } from '../games/index.js';
import { id, record } from '../validation/index.js';

export const pickSchema = record({ teamId: id().required() });

/** A suspended game that was rescheduled keeps its score. It has started, so it takes no picks. */
export const isOpenForPicks = (game, now) =>
  game.status === 'scheduled' &&
  new Date(game.startsAt) > now &&
  game.homeScore == null &&
  Boolean(game.homeTeamId && game.awayTeamId);

/** The team whose pickers are correct, or null when picks are void: a tie, a forfeit or no result. */
export function getCorrectTeamId(game) {
  const side = game.status === 'final' && winnerSide(game);
  return side ? game[`${side}TeamId`] : null;
}

/** Each side's share of the picks in whole percent. The two sum to 100. */
export function computePickSplit({ homeCount, awayCount }) {
  const totalCount = homeCount + awayCount;
  const home = totalCount ? Math.round((100 * homeCount) / totalCount) : 50;
  return { home, away: 100 - home };
}

/** Returns `summary` (`{ homeCount, awayCount, myTeamId }`) as it will be once the user's pick is `teamId`. */
export function applyPick(game, summary, teamId) {
  const updated = { ...summary, myTeamId: teamId };
  const previousSide = summary.myTeamId && sideOf(game, summary.myTeamId);
  const nextSide = sideOf(game, teamId);
  if (previousSide) updated[`${previousSide}Count`] -= 1;
  if (nextSide) updated[`${nextSide}Count`] += 1;
  return updated;
}
