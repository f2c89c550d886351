import { listLeagueActions } from '@pinnie/rules/leagues';
import { anyOf } from '../../platform/database.js';
import { againstRule } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { selectGames } from '../games/queries.js';
import { gamesChanged, tellPlayers } from '../games/tellPlayers.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { findUnfinishedStatus } from './completion.js';
import { leagueRow, loadLeague } from './queries.js';
import { setLeagueStatus } from './status.js';

const updateColumns = (ctx, league, columns) =>
  ctx.db.updateTable('leagues').set(columns).where('id', '=', league.id).execute();

const loadUnplayedGames = (ctx, leagueId) =>
  selectGames(ctx)
    .where('g.leagueId', '=', leagueId)
    .where('g.status', 'in', ['scheduled', 'postponed', 'in_progress'])
    .execute();

async function closeLeague(ctx, league) {
  const games = await loadUnplayedGames(ctx, league.id);
  if (games.some(game => game.status === 'in_progress')) throw againstRule('leagues.gameInProgress');
  await ctx.db
    .updateTable('games')
    .set(eb => ({ status: 'cancelled', version: eb('version', '+', 1) }))
    .where('id', '=', anyOf(games.map(game => game.id)))
    .execute();
  const expectedGames = games.filter(game => game.status === 'postponed' || game.endsAt > ctx.now);
  await tellPlayers(ctx, expectedGames, 'cancelled');
  gamesChanged(ctx, games);
  await updateColumns(ctx, league, { closedAt: ctx.now });
  await setLeagueStatus(ctx, league, 'complete');
}

async function reopenLeague(ctx, league) {
  await updateColumns(ctx, league, { closedAt: null });
  await setLeagueStatus(ctx, league, await findUnfinishedStatus(ctx, league.id));
}

const ACTION_HANDLERS = {
  open: (ctx, league) => setLeagueStatus(ctx, league, 'open'),
  unpublish: (ctx, league) => setLeagueStatus(ctx, league, 'draft'),
  // The registration window includes regCloses itself.
  closeRegistration: (ctx, league) => updateColumns(ctx, league, { regCloses: new Date(ctx.now - 1) }),
  close: closeLeague,
  reopen: reopenLeague,
};

export async function applyLeagueAction(ctx, id, action) {
  await lockPlay(ctx);
  const league = await loadLeague(ctx, id);
  if (!listLeagueActions(league, ctx.now).includes(action)) throw againstRule(`leagues.cannot.${action}`);
  await ACTION_HANDLERS[action](ctx, league);
  await logChange(ctx, `leagues.log.${action}`, { league: league.name }, { link: `/leagues/${id}` });
  ctx.changed('leagues', `league:${id}`);
  return loadLeague(ctx, id);
}

export async function previewClosing(ctx, id) {
  await leagueRow(ctx, id);
  return { unplayedGameCount: (await loadUnplayedGames(ctx, id)).length };
}
