import { computeHonors } from '@pinnie/rules/awards';
import groupBy from 'lodash/groupBy.js';
import { anyOf } from '../../platform/database.js';
import { loadLeagueLines } from '../stats/lines.js';
import { syncAwards } from './syncAwards.js';

/** Recomputes the season honors of these leagues. A league that is not complete has none. */
export async function refreshHonors(ctx, leagueIds, { quiet }) {
  if (!leagueIds.length) return;
  const completeLeagues = await ctx.db
    .selectFrom('leagues')
    .select('id')
    .where('id', '=', anyOf(leagueIds))
    .where('status', '=', 'complete')
    .execute();
  const lines = await loadLeagueLines(
    ctx,
    completeLeagues.map(league => league.id),
  );
  const computedAwards = Object.entries(groupBy(lines, 'leagueId')).flatMap(([leagueId, leagueLines]) =>
    computeHonors(leagueLines).map(honor => ({
      ...honor,
      kind: 'honor',
      leagueId,
      earnedAt: leagueLines.at(-1).endedAt,
    })),
  );
  const storedAwards = await ctx.db
    .selectFrom('awards')
    .selectAll()
    .where('leagueId', '=', anyOf(leagueIds))
    .where('kind', '=', 'honor')
    .execute();
  await syncAwards(ctx, storedAwards, computedAwards, { quiet });
  ctx.changed('trophies');
}
