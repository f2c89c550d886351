import { otherSide, sideOf } from '@pinnie/rules/games';
import { DAY_MS } from '@pinnie/rules/time';
import { settleGames } from '../../server/src/features/games/settleGames.js';
import { updateMany } from '../../server/src/platform/database.js';
import { playGames } from './results.js';

/** Returns the winner that the plan's `firstTeamForm` dictates for `game`, or undefined if chance decides it. */
function getPlannedWinnerId({ plan, teams: [firstTeam], games }, game) {
  const side = sideOf(game, firstTeam.id);
  if (!plan.firstTeamForm || !side) return undefined;
  const gameIndex = games.filter(candidate => sideOf(candidate, firstTeam.id)).indexOf(game);
  return plan.firstTeamForm[gameIndex] === 'L' ? game[`${otherSide(side)}TeamId`] : firstTeam.id;
}

/** Plays a league's fixtures up to this moment, with the odd forfeit. With `leaveOne`, a recent score is still missing. */
export async function playUntilNow(ctx, { random, now }, league, { leaveOne } = {}) {
  const started = league.games.filter(game => game.startsAt <= now);
  const unscored = leaveOne && started.findLast(game => now - game.startsAt > DAY_MS);
  const hasFirstTeam = game => [game.homeTeamId, game.awayTeamId].includes(league.teams[0].id);
  const forfeits = started.filter(
    game => game !== unscored && game.endsAt < now && !hasFirstTeam(game) && random.chance(0.05),
  );
  const played = started.filter(game => game !== unscored && !forfeits.includes(game));

  await updateMany(
    ctx.db,
    'games',
    forfeits.map(({ id, endsAt }) => ({ id, status: 'forfeit', forfeitedBy: 'away', finishedAt: endsAt })),
  );
  await settleGames(
    ctx,
    forfeits.map(game => game.id),
    { quiet: true },
  );
  await playGames(
    ctx,
    random,
    league,
    played.map(game => ({
      ...game,
      winnerId: getPlannedWinnerId(league, game),
      status: game.endsAt > now ? 'in_progress' : 'final',
    })),
  );
}
