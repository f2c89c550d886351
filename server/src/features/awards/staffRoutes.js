import { achievementCriteriaSchema, achievementSchema, manualAwardSchema } from '@pinnie/rules/awards';
import { record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { bool, number, pageOf, text } from '../../platform/reply.js';
import {
  createAchievement,
  deleteAchievement,
  listAchievements,
  previewAchievement,
  updateAchievement,
} from './customAchievements.js';
import { grantManualAward, listManualAwards, revokeManualAward } from './manualAwards.js';
import { achievementReply, manualAwardReply } from './replies.js';

export default [
  { method: 'GET', url: '/achievements', access: 'admin', reply: pageOf(achievementReply), run: listAchievements },
  {
    method: 'POST',
    url: '/achievements/preview',
    access: 'admin',
    mode: 'plain',
    body: achievementCriteriaSchema,
    reply: { matchCount: number, playerCount: number, isEstimate: bool },
    run: (ctx, { body }) => previewAchievement(ctx, body),
  },
  {
    method: 'POST',
    url: '/achievements',
    access: 'admin',
    body: achievementSchema,
    status: 201,
    reply: achievementReply,
    run: (ctx, { body }) => createAchievement(ctx, body),
  },
  {
    method: 'PUT',
    url: '/achievements/:id',
    access: 'admin',
    body: achievementSchema,
    reply: achievementReply,
    run: (ctx, { params, body }) => updateAchievement(ctx, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/achievements/:id',
    access: 'admin',
    run: (ctx, { params }) => deleteAchievement(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/awards/manual',
    access: 'admin',
    query: record(pageFields),
    reply: pageOf(manualAwardReply),
    run: (ctx, { query }) => listManualAwards(ctx, query),
  },
  {
    method: 'POST',
    url: '/awards/manual',
    access: 'admin',
    body: manualAwardSchema,
    status: 201,
    reply: { id: text },
    run: (ctx, { body }) => grantManualAward(ctx, body),
  },
  {
    method: 'DELETE',
    url: '/awards/manual/:id',
    access: 'admin',
    run: (ctx, { params }) => revokeManualAward(ctx, params.id),
  },
];
