import { adjustmentSchema, cupTableSchema, cupYearSchema } from '@pinnie/rules/groups';
import { record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { pageOf } from '../../platform/reply.js';
import { createAdjustment, deleteAdjustment, setPointsTable } from './cupChanges.js';
import { exportCup, listAdjustments, listPointLines, loadCup } from './cupQueries.js';
import { adjustmentReply, cupReply, pointLineReply } from './replies.js';

const pointsTableRoute = {
  access: 'admin',
  body: cupTableSchema,
  reply: cupReply,
  run: (ctx, { body }) => setPointsTable(ctx, body),
};

export const cupRoutes = [
  {
    method: 'GET',
    url: '/cup',
    access: 'member',
    query: record({ year: cupYearSchema }),
    reply: cupReply,
    run: (ctx, { query }) => loadCup(ctx, query.year),
  },
  {
    method: 'GET',
    url: '/cup/export',
    access: 'admin',
    query: record({ year: cupYearSchema }),
    download: true,
    run: (ctx, { query }) => exportCup(ctx, query.year),
  },
  { ...pointsTableRoute, method: 'PUT', url: '/cup/table' },
  { ...pointsTableRoute, method: 'POST', url: '/cup/table/preview', mode: 'preview' },
  {
    method: 'GET',
    url: '/cup/adjustments',
    access: 'admin',
    query: record({ year: cupYearSchema, ...pageFields }),
    reply: pageOf(adjustmentReply),
    run: (ctx, { query }) => listAdjustments(ctx, query),
  },
  {
    method: 'POST',
    url: '/cup/adjustments',
    access: 'admin',
    body: adjustmentSchema,
    status: 201,
    reply: adjustmentReply,
    run: (ctx, { body }) => createAdjustment(ctx, body),
  },
  {
    method: 'DELETE',
    url: '/cup/adjustments/:id',
    access: 'admin',
    run: (ctx, { params }) => deleteAdjustment(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/teams/:id/cup-points',
    access: 'member',
    reply: { items: [pointLineReply] },
    run: (ctx, { params }) => listPointLines(ctx, params.id),
  },
];
