import { bookingSchema, cancelClassSchema, classChangeSchema, newClassSchema } from '@pinnie/rules/fitness';
import { day, flag, record } from '@pinnie/rules/validation';
import { pageFields } from '../../platform/paging.js';
import { pageOf } from '../../platform/reply.js';
import { cancelBooking, createBooking } from './bookings.js';
import { cancelClass, createClass, restoreClass, updateClass } from './classes.js';
import { listClassBookings, listClasses, listOwnBookings, loadClass } from './queries.js';
import { attendeeReply, bookingReply, classReply } from './replies.js';

export default [
  {
    method: 'GET',
    url: '/classes',
    access: 'member',
    query: record({ from: day(), ...pageFields }),
    reply: pageOf(classReply),
    run: (ctx, { query }) => listClasses(ctx, query),
  },
  {
    method: 'POST',
    url: '/classes',
    access: 'admin',
    body: newClassSchema,
    status: 201,
    reply: classReply,
    run: (ctx, { body }) => createClass(ctx, body),
  },
  {
    method: 'GET',
    url: '/classes/:id',
    access: 'member',
    reply: classReply,
    run: (ctx, { params }) => loadClass(ctx, params.id),
  },
  {
    method: 'PATCH',
    url: '/classes/:id',
    access: 'admin',
    body: classChangeSchema,
    reply: classReply,
    run: (ctx, { params, body }) => updateClass(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/classes/:id/cancel',
    access: 'admin',
    body: cancelClassSchema,
    reply: classReply,
    run: (ctx, { params, body }) => cancelClass(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/classes/:id/restore',
    access: 'admin',
    reply: classReply,
    run: (ctx, { params }) => restoreClass(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/classes/:id/bookings',
    access: 'admin',
    query: record(pageFields),
    reply: pageOf(attendeeReply),
    run: (ctx, { params, query }) => listClassBookings(ctx, params.id, query),
  },
  {
    method: 'POST',
    url: '/bookings',
    access: 'member',
    body: bookingSchema,
    status: 201,
    reply: bookingReply,
    run: (ctx, { body }) => createBooking(ctx, body.classId),
  },
  {
    method: 'DELETE',
    url: '/bookings/:id',
    access: 'member',
    reply: bookingReply,
    run: (ctx, { params }) => cancelBooking(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/me/bookings',
    access: 'member',
    query: record({ upcoming: flag(), ...pageFields }),
    reply: pageOf(bookingReply),
    run: (ctx, { query }) => listOwnBookings(ctx, query),
  },
];
