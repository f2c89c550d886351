import { voteSchema } from '@pinnie/rules/stories';
import { bool, json, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { gameReply } from '../games/replies.js';
import { loadPreview } from './preview.js';
import { loadRecap } from './recap.js';
import { saveVote } from './votes.js';

const statLineReply = { ...playerReply, teamId: text, values: json };
const teamPreviewReply = { form: [text], topScorers: [{ ...statLineReply, gameCount: number }] };

const pollReply = {
  closesAt: time,
  isOpen: bool,
  voteCount: number,
  myNomineeId: text,
  nominees: [statLineReply],
  winners: [statLineReply],
  winningVoteCount: number,
};

export default [
  {
    method: 'GET',
    url: '/games/:id/preview',
    access: 'member',
    reply: { home: teamPreviewReply, away: teamPreviewReply, meetings: [gameReply] },
    run: (ctx, { params }) => loadPreview(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/games/:id/recap',
    access: 'member',
    reply: { isUpset: bool, winStreak: number, topPerformers: [statLineReply], poll: pollReply },
    run: (ctx, { params }) => loadRecap(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/games/:id/vote',
    access: 'member',
    body: voteSchema,
    run: (ctx, { params, body }) => saveVote(ctx, params.id, body),
  },
];
