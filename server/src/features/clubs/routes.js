import { clubEventSchema, clubMemberSchema, clubSchema } from '@pinnie/rules/clubs';
import { flag, line, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { pageOf } from '../../platform/reply.js';
import { createClub, deleteClub, updateClub } from './clubs.js';
import { cancelEvent, createEvent, updateEvent } from './events.js';
import { removeMember, requestMembership, setMemberState } from './members.js';
import { listClubs, listMembers, listRequests, loadClubDetail } from './queries.js';
import { clubDetailReply, clubReply, eventReply, memberReply, requestReply } from './replies.js';

// Students make these writes, and each one notifies other users.
const JOIN_LIMIT = { name: 'clubJoins', max: 30, minutes: 60 };
const EVENT_LIMIT = { name: 'clubEvents', max: 60, minutes: 60 };

export const constraints = { clubs_unique_name: 'clubs.nameTaken' };

export default [
  {
    method: 'GET',
    url: '/clubs',
    access: 'member',
    query: record({ q: line(60), mine: flag(), ...pageFields }),
    reply: pageOf(clubReply),
    run: (ctx, { query }) => listClubs(ctx, query),
  },
  {
    method: 'POST',
    url: '/clubs',
    access: 'admin',
    body: clubSchema,
    status: 201,
    reply: clubReply,
    run: (ctx, { body }) => createClub(ctx, body),
  },
  {
    method: 'GET',
    url: '/clubs/:id',
    access: 'member',
    reply: clubDetailReply,
    run: (ctx, { params }) => loadClubDetail(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/clubs/:id',
    access: 'admin',
    body: clubSchema,
    reply: clubReply,
    run: (ctx, { params, body }) => updateClub(ctx, params.id, body),
  },
  { method: 'DELETE', url: '/clubs/:id', access: 'admin', run: (ctx, { params }) => deleteClub(ctx, params.id) },
  {
    method: 'GET',
    url: '/clubs/:id/members',
    access: 'member',
    query: record(pageFields),
    reply: pageOf(memberReply),
    run: (ctx, { params, query }) => listMembers(ctx, params.id, query),
  },
  {
    method: 'GET',
    url: '/clubs/:id/requests',
    access: 'member',
    query: record(pageFields),
    reply: pageOf(requestReply),
    run: (ctx, { params, query }) => listRequests(ctx, params.id, query),
  },
  {
    method: 'POST',
    url: '/clubs/:id/requests',
    access: 'member',
    limit: JOIN_LIMIT,
    reply: clubReply,
    run: (ctx, { params }) => requestMembership(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/clubs/:id/members/:userId',
    access: 'member',
    body: clubMemberSchema,
    run: (ctx, { params, body }) => setMemberState(ctx, params.id, params.userId, body.state),
  },
  {
    method: 'DELETE',
    url: '/clubs/:id/members/:userId',
    access: 'member',
    run: (ctx, { params }) => removeMember(ctx, params.id, params.userId),
  },
  {
    method: 'POST',
    url: '/clubs/:id/events',
    access: 'member',
    limit: EVENT_LIMIT,
    body: clubEventSchema,
    status: 201,
    reply: eventReply,
    run: (ctx, { params, body }) => createEvent(ctx, params.id, body),
  },
  {
    method: 'PUT',
    url: '/club-events/:id',
    access: 'member',
    limit: EVENT_LIMIT,
    body: clubEventSchema,
    reply: eventReply,
    run: (ctx, { params, body }) => updateEvent(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/club-events/:id/cancel',
    access: 'member',
    reply: eventReply,
    run: (ctx, { params }) => cancelEvent(ctx, params.id),
  },
];
