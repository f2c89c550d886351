import { appointmentSchema } from '@pinnie/rules/staff';
import { text } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { appointStaffMember, removeStaffMember } from './appointments.js';
import { listStaff } from './queries.js';

export default [
  {
    method: 'GET',
    url: '/staff',
    access: 'admin',
    reply: {
      items: [{ ...playerReply, email: text, role: text, leagueIds: [text] }],
      leagues: [{ id: text, name: text, season: text, sport: text, status: text }],
    },
    run: listStaff,
  },
  {
    method: 'PUT',
    url: '/staff/:userId',
    access: 'admin',
    body: appointmentSchema,
    run: (ctx, { params, body }) => appointStaffMember(ctx, params.userId, body),
  },
  {
    method: 'DELETE',
    url: '/staff/:userId',
    access: 'admin',
    run: (ctx, { params }) => removeStaffMember(ctx, params.userId),
  },
];
