import { ejectionSchema, playerQuerySchema, suspensionSchema } from '@pinnie/rules/players';
import { record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { json, pageOf, text } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { exportPlayers, listPlayers } from './directory.js';
import { dismissEjection, recordEjection } from './ejections.js';
import { listPlayerGames, loadOwnDiscipline, loadPlayerProfile } from './profile.js';
import { directoryEntryReply, ejectionReply, profileReply, suspensionReply } from './replies.js';
import { reinstatePlayer, suspendPlayer } from './suspensions.js';

export default [
  {
    method: 'GET',
    url: '/players',
    access: 'admin',
    query: playerQuerySchema.shape(pageFields),
    reply: pageOf(directoryEntryReply),
    run: (ctx, { query }) => listPlayers(ctx, query),
  },
  {
    method: 'GET',
    url: '/players/export',
    access: 'admin',
    query: playerQuerySchema,
    download: true,
    run: (ctx, { query }) => exportPlayers(ctx, query),
  },
  {
    method: 'GET',
    url: '/players/:id',
    access: 'admin',
    reply: profileReply,
    run: (ctx, { params }) => loadPlayerProfile(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/players/:id/games',
    access: 'admin',
    query: record(pageFields),
    reply: pageOf({ ...gameReply, result: text, values: json }),
    run: (ctx, { params, query }) => listPlayerGames(ctx, params.id, query),
  },
  {
    method: 'POST',
    url: '/players/:id/ejections',
    access: 'admin',
    body: ejectionSchema,
    status: 201,
    reply: ejectionReply,
    run: (ctx, { params, body }) => recordEjection(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/ejections/:id/dismiss',
    access: 'admin',
    run: (ctx, { params }) => dismissEjection(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/players/:id/suspension',
    access: 'admin',
    body: suspensionSchema,
    reply: suspensionReply,
    run: (ctx, { params, body }) => suspendPlayer(ctx, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/players/:id/suspension',
    access: 'admin',
    run: (ctx, { params }) => reinstatePlayer(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/me/discipline',
    access: 'member',
    reply: { suspension: suspensionReply, ejection: ejectionReply },
    run: loadOwnDiscipline,
  },
];
