import { affiliationSchema, cupYearSchema, groupChangeSchema, newGroupSchema } from '@pinnie/rules/groups';
import { uploadedFileSchema } from '@pinnie/rules/imports';
import { choice, flag, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { number, pageOf } from '../../platform/reply.js';
import { UPLOAD_BODY_LIMIT } from '../imports/readTable.js';
import { STATUS_CONDITIONS, listAffiliations, setAffiliation } from './affiliations.js';
import { listGroupTeams, loadGroupDetail } from './cupQueries.js';
import { cupRoutes } from './cupRoutes.js';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups.js';
import { importGroups, planImport } from './importGroups.js';
import { affiliationReply, groupDetailReply, groupReply, groupTeamReply, importRowReply } from './replies.js';

const uploadRoute = {
  method: 'POST',
  access: 'admin',
  bodyLimit: UPLOAD_BODY_LIMIT,
  body: record({ file: uploadedFileSchema.required() }),
};

export default [
  {
    method: 'GET',
    url: '/groups',
    access: 'member',
    query: record({ includeArchived: flag() }),
    reply: { items: [groupReply] },
    run: async (ctx, { query }) => ({ items: await listGroups(ctx, query) }),
  },
  {
    method: 'POST',
    url: '/groups',
    access: 'admin',
    body: newGroupSchema,
    status: 201,
    reply: groupReply,
    run: (ctx, { body }) => createGroup(ctx, body),
  },
  {
    ...uploadRoute,
    url: '/groups/import/preview',
    mode: 'preview',
    reply: { items: [importRowReply] },
    run: (ctx, { body }) => planImport(ctx, body.file),
  },
  {
    ...uploadRoute,
    url: '/groups/import',
    reply: { createdCount: number, updatedCount: number },
    run: (ctx, { body }) => importGroups(ctx, body.file),
  },
  {
    method: 'GET',
    url: '/groups/:id',
    access: 'member',
    query: record({ year: cupYearSchema }),
    reply: groupDetailReply,
    run: (ctx, { params, query }) => loadGroupDetail(ctx, params.id, query.year),
  },
  {
    method: 'PATCH',
    url: '/groups/:id',
    access: 'admin',
    body: groupChangeSchema,
    reply: groupReply,
    run: (ctx, { params, body }) => updateGroup(ctx, params.id, body),
  },
  { method: 'DELETE', url: '/groups/:id', access: 'admin', run: (ctx, { params }) => deleteGroup(ctx, params.id) },
  {
    method: 'GET',
    url: '/groups/:id/teams',
    access: 'member',
    query: record(pageFields),
    reply: pageOf(groupTeamReply),
    run: (ctx, { params, query }) => listGroupTeams(ctx, params.id, query),
  },
  {
    method: 'GET',
    url: '/affiliations',
    access: 'admin',
    query: record({ status: choice(Object.keys(STATUS_CONDITIONS)).default('pending'), ...pageFields }),
    reply: pageOf(affiliationReply),
    run: (ctx, { query }) => listAffiliations(ctx, query),
  },
  {
    method: 'PUT',
    url: '/teams/:id/affiliation',
    access: 'admin',
    body: affiliationSchema,
    reply: groupTeamReply,
    run: (ctx, { params, body }) => setAffiliation(ctx, params.id, body),
  },
  ...cupRoutes,
];
