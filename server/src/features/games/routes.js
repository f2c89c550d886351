import { gameChangeSchema, newGameSchema, reasonSchema } from '@pinnie/rules/games';
import { choice, day, flag, id, instant, line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { bool, number, pageOf, text } from '../../platform/reply.js';
import { changeGame } from './changeGame.js';
import { createGame } from './createGame.js';
import { listGames, loadGameDetail } from './queries.js';
import { reopenGame, suspendGame } from './reopenGame.js';
import { gameDetailReply, gameReply } from './replies.js';
import { loadScheduleVersion } from './scheduleVersion.js';

const filters = record({
  divisionId: id(),
  leagueId: id(),
  teamId: id(),
  mine: flag(),
  status: line(80),
  date: day(),
  from: instant(),
  to: instant(),
  order: choice(['asc', 'desc']).default('asc'),
  ...pageFields,
});

const changedReply = {
  ...gameReply,
  conflict: bool,
  overruled: { status: text, homeScore: number, awayScore: number, forfeitedBy: text },
};

export const constraints = { team_free: 'games.teamBusy', venue_free: 'games.venueBusy' };

export default [
  {
    method: 'GET',
    url: '/games',
    access: 'member',
    query: filters,
    reply: pageOf(gameReply),
    loadVersion: (ctx, { query }) => loadScheduleVersion(ctx, query),
    run: (ctx, { query }) => listGames(ctx, query),
  },
  {
    method: 'GET',
    url: '/games/:id',
    access: 'member',
    reply: gameDetailReply,
    run: (ctx, { params }) => loadGameDetail(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/games',
    access: 'admin',
    body: newGameSchema,
    status: 201,
    reply: gameReply,
    run: (ctx, { body }) => createGame(ctx, body),
  },
  {
    method: 'PATCH',
    url: '/games/:id',
    access: 'scorer',
    body: gameChangeSchema,
    reply: changedReply,
    run: (ctx, { params, body }) => changeGame(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/games/:id/reopen',
    access: 'admin',
    reply: gameReply,
    run: (ctx, { params }) => reopenGame(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/games/:id/suspend',
    access: 'admin',
    body: reasonSchema,
    reply: gameReply,
    run: (ctx, { params, body }) => suspendGame(ctx, params.id, body),
  },
];
