import { followSchema } from '@pinnie/rules/scoreboard';
import { bool, pageOf, text } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { crestReply } from '../teams/replies.js';
import { listFollowedTeams, loadFollow, saveFollow } from './follows.js';

const followReply = { isFollowing: bool };

export default [
  {
    method: 'GET',
    url: '/teams/:id/follow',
    access: 'member',
    reply: { ...followReply, leagueStatus: text },
    run: (ctx, { params }) => loadFollow(ctx, params.id),
  },
  {
    method: 'PUT',
    url: '/teams/:id/follow',
    access: 'member',
    body: followSchema,
    reply: followReply,
    run: (ctx, { params, body }) => saveFollow(ctx, params.id, body),
  },
  {
    method: 'GET',
    url: '/me/follows',
    access: 'member',
    reply: pageOf({ ...crestReply, leagueName: text, games: [gameReply] }),
    run: listFollowedTeams,
  },
];
