import { scheduleImportSchema } from '@pinnie/rules/imports';
import { id, record } from '@pinnie/rules/validation';
import { bool, json, number, text, time } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { exportSchedule, loadSchedule } from './exportSchedule.js';
import { importSchedule, previewImport } from './importSchedule.js';
import { UPLOAD_BODY_LIMIT } from './readTable.js';

const lineReply = {
  line: number,
  outcome: text,
  reason: text,
  fields: { date: text, time: text, home: text, away: text, venue: text, homeScore: text, awayScore: text },
  homeTeamId: text,
  awayTeamId: text,
  date: text,
  time: text,
  startsAt: time,
  venue: text,
  result: { status: text, homeScore: number, awayScore: number, forfeitedBy: text },
  problems: [{ code: text, message: text, field: text, suggestion: text }],
};

const previewReply = {
  header: [text],
  sample: [text],
  columns: json,
  missingFields: [text],
  needsDateOrder: bool,
  needsMeridiem: bool,
  teams: [{ id: text, name: text }],
  lines: [lineReply],
};

const uploadRoute = { method: 'POST', access: 'admin', body: scheduleImportSchema, bodyLimit: UPLOAD_BODY_LIMIT };
const exportRoute = { method: 'GET', access: 'member', query: record({ divisionId: id() }) };

export default [
  {
    ...uploadRoute,
    url: '/schedule/import/preview',
    mode: 'plain',
    reply: previewReply,
    run: (ctx, { body }) => previewImport(ctx, body),
  },
  {
    ...uploadRoute,
    url: '/schedule/import',
    reply: { gameCount: number, resultCount: number },
    run: (ctx, { body }) => importSchedule(ctx, body),
  },
  {
    ...exportRoute,
    url: '/leagues/:id/schedule',
    reply: { league: { name: text, season: text }, games: [{ ...gameReply, divisionName: text }] },
    run: (ctx, { params, query }) => loadSchedule(ctx, params.id, query),
  },
  {
    ...exportRoute,
    url: '/leagues/:id/schedule.csv',
    download: true,
    run: (ctx, { params, query }) => exportSchedule(ctx, params.id, query),
  },
];
