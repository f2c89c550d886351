import { addedPlayerSchema, checkInSchema, gameChangeSchema } from '@pinnie/rules/games';
import { day, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf } from '../../platform/reply.js';
import { changeGame } from '../games/changeGame.js';
import { reopenGame } from '../games/reopenGame.js';
import { gameReply } from '../games/replies.js';
import { addPlayerAtGame, checkInPlayers } from './checkIns.js';
import { listScoreWrites } from './history.js';
import { previewCorrection } from './previewCorrection.js';
import { correctionPreviewReply, scoreWriteReply, scoresheetReply } from './replies.js';
import { listGamesMissingScores, listGamesOnDate, listScoresheets, loadScoresheet } from './scoresheets.js';

const pageQuery = record(pageFields);
const dateQuery = record({ date: day().required(), ...pageFields });

export default [
  {
    method: 'GET',
    url: '/scoring/games',
    access: 'scorer',
    query: dateQuery,
    reply: pageOf(gameReply),
    run: (ctx, { query }) => listGamesOnDate(ctx, query),
  },
  {
    method: 'GET',
    url: '/scoring/missing',
    access: 'scorer',
    query: pageQuery,
    reply: pageOf(gameReply),
    run: (ctx, { query }) => listGamesMissingScores(ctx, query),
  },
  {
    method: 'GET',
    url: '/scoresheets',
    access: 'scorer',
    query: dateQuery,
    reply: pageOf(scoresheetReply),
    run: (ctx, { query }) => listScoresheets(ctx, query),
  },
  {
    method: 'GET',
    url: '/games/:id/scoresheet',
    access: 'scorer',
    reply: scoresheetReply,
    run: (ctx, { params }) => loadScoresheet(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/games/:id/check-ins',
    access: 'scorer',
    body: checkInSchema,
    reply: { version: number },
    run: (ctx, { params, body }) => checkInPlayers(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/games/:id/players',
    access: 'admin',
    body: addedPlayerSchema,
    status: 201,
    reply: { version: number },
    run: (ctx, { params, body }) => addPlayerAtGame(ctx, params.id, body),
  },
  {
    method: 'GET',
    url: '/games/:id/score-writes',
    access: 'scorer',
    query: pageQuery,
    reply: pageOf(scoreWriteReply),
    run: (ctx, { params, query }) => listScoreWrites(ctx, params.id, query),
  },
  {
    method: 'POST',
    url: '/games/:id/correction-preview',
    access: 'scorer',
    mode: 'preview',
    body: gameChangeSchema,
    reply: correctionPreviewReply,
    run: (ctx, { params, body }) => previewCorrection(ctx, params.id, () => changeGame(ctx, params.id, body)),
  },
  {
    method: 'POST',
    url: '/games/:id/reopen-preview',
    access: 'admin',
    mode: 'preview',
    reply: correctionPreviewReply,
    run: (ctx, { params }) => previewCorrection(ctx, params.id, () => reopenGame(ctx, params.id)),
  },
];
