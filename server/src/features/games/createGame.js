import { anyOf } from '../../platform/database.js';
import { againstRule, notFound } from '../../platform/errors.js';
import { divisionRow, leagueRow } from '../leagues/queries.js';
import { setLeagueStatus } from '../leagues/status.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { logGame } from './logGame.js';
import { loadGame, teamIdsOf } from './queries.js';
import { assertSlotFree, slotColumns } from './slots.js';
import { gamesChanged, tellPlayers } from './tellPlayers.js';

async function assertTeamsBelong(ctx, game) {
  const teams = await ctx.db
    .selectFrom('teams')
    .select(['leagueId', 'divisionId', 'withdrawnAt'])
    .where('schoolId', '=', ctx.schoolId)
    .where('id', '=', anyOf(teamIdsOf([game])))
    .execute();
  if (teams.length < 2) throw notFound();
  const scope = game.isPlayoff ? 'leagueId' : 'divisionId';
  if (teams.some(team => team[scope] !== game[scope])) throw againstRule('games.wrongDivision');
  if (teams.some(team => team.withdrawnAt)) throw againstRule('teams.withdrawn');
}

export async function createGame(ctx, { startsAt, venue, ...fields }) {
  await lockPlay(ctx);
  const league = await leagueRow(ctx, (await divisionRow(ctx, fields.divisionId)).leagueId);
  const values = {
    ...fields,
    ...slotColumns(startsAt, league.gameMinutes, venue),
    isPlayoff: fields.isPlayoff || fields.isChampionship,
    schoolId: ctx.schoolId,
    leagueId: league.id,
  };
  await assertTeamsBelong(ctx, values);
  await assertSlotFree(ctx, values);

  const { id } = await ctx.db.insertInto('games').values(values).returning('id').executeTakeFirst();
  if (league.status === 'open') await setLeagueStatus(ctx, league, 'active');
  const game = await loadGame(ctx, id);
  if (game.startsAt > ctx.now) await tellPlayers(ctx, [game], 'added');
  await logGame(ctx, 'added', game);
  gamesChanged(ctx, [game]);
  await ctx.announce('gameAdded', { game });
  return game;
}
