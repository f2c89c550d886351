import { attendanceSchema } from '@pinnie/rules/attendance';
import { bool, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { gameReply } from '../games/replies.js';
import { loadAttendance, nudgeUnanswered, saveAnswer } from './answers.js';
import { concedeGame } from './concedeGame.js';

const headcountReply = {
  teamId: text,
  attendingCount: number,
  declinedCount: number,
  unansweredCount: number,
  requiredCount: number,
  isShort: bool,
  players: [{ ...playerReply, isCaptain: bool, isAttending: bool }],
};

export default [
  {
    method: 'GET',
    url: '/games/:id/attendance',
    access: 'member',
    reply: { teams: [headcountReply], isRosterOpen: bool, concession: { teamId: text, concededAt: time } },
    run: (ctx, { params }) => loadAttendance(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/games/:id/attendance',
    access: 'member',
    body: attendanceSchema,
    run: (ctx, { params, body }) => saveAnswer(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/games/:id/nudge',
    access: 'member',
    reply: { recipientCount: number },
    run: (ctx, { params }) => nudgeUnanswered(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/games/:id/concede',
    access: 'member',
    reply: gameReply,
    run: (ctx, { params }) => concedeGame(ctx, params.id),
  },
];
