import { randomUUID } from 'node:crypto';
import keyBy from 'lodash/keyBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { anyOf, insertMany } from '../../platform/database.js';
import { selectGames } from '../games/queries.js';
import { slotColumns } from '../games/slots.js';
import { gamesChanged, tellPlayers } from '../games/tellPlayers.js';
import { leagueRow } from '../leagues/queries.js';
import { setLeagueStatus } from '../leagues/status.js';

/**
 * Stores checked games, activates their leagues, and sends each player one notice about the upcoming ones. `divisions`
 * come from `loadDivisions`. Returns the stored rows. The caller holds `lockPlay`.
 */
export async function insertGames(ctx, divisions, games) {
  const divisionsById = keyBy(divisions, 'id');
  const rows = games.map(
    ({ divisionId, homeTeamId, awayTeamId, startsAt, venue, result, importedStartsAt = null }) => ({
      id: randomUUID(),
      schoolId: ctx.schoolId,
      leagueId: divisionsById[divisionId].leagueId,
      divisionId,
      homeTeamId,
      awayTeamId,
      ...slotColumns(startsAt, divisionsById[divisionId].gameMinutes, venue),
      importedStartsAt,
      status: 'scheduled',
      homeScore: null,
      awayScore: null,
      forfeitedBy: null,
      ...result,
    }),
  );
  await insertMany(ctx.db, 'games', rows);

  for (const { leagueId, divisionId } of uniqBy(rows, 'leagueId')) {
    if (['draft', 'open'].includes(divisionsById[divisionId].leagueStatus))
      await setLeagueStatus(ctx, await leagueRow(ctx, leagueId), 'active');
  }
  const upcomingIds = rows.filter(row => row.status === 'scheduled' && row.startsAt > ctx.now).map(row => row.id);
  await tellPlayers(ctx, await selectGames(ctx).where('g.id', '=', anyOf(upcomingIds)).execute(), 'added');
  gamesChanged(ctx, rows);
  ctx.changed('venues');
  return rows;
}
