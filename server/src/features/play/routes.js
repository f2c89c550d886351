import { text, time } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { loadPlay } from './queries.js';

const playReply = {
  teamIds: [text],
  calledOffGames: [gameReply],
  cancelledClasses: [{ id: text, title: text, startsAt: time, endsAt: time, statusReason: text }],
  upcomingGames: [gameReply],
  unvotedGames: [gameReply],
};

export default [{ method: 'GET', url: '/me/play', access: 'member', reply: playReply, run: loadPlay }];
