import { DAY_MS } from '@pinnie/rules/time';
import { createGame } from '../../../server/src/features/games/createGame.js';
import { setLeagueStatus } from '../../../server/src/features/leagues/status.js';
import { playGames } from '../results.js';

/** Ends each past league with a champion. */
export default async function playoffs(campus) {
  for (const league of Object.values(campus.leagues).filter(({ lastDate }) => lastDate < campus.today)) {
    await campus.as(campus.director, async ctx => {
      const ranked = await ctx.db
        .selectFrom('teams')
        .select('id')
        .where('leagueId', '=', league.id)
        .orderBy('rank')
        .execute();
      const winnerId = league.plan.mayaWins
        ? league.teams[0].id
        : ranked.find(({ id }) => id !== league.teams[0].id).id;
      const final = await createGame(ctx, {
        divisionId: league.divisions[0].id,
        homeTeamId: winnerId,
        awayTeamId: ranked.find(({ id }) => id !== winnerId).id,
        startsAt: +league.games.at(-1).startsAt + 7 * DAY_MS,
        venue: league.plan.venues[0],
        isChampionship: true,
      });
      await playGames(ctx, campus.random, league, [final], { winnerId });
      await setLeagueStatus(ctx, league, 'complete', { quiet: true });
    });
  }
}
