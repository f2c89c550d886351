import { text } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { loadPlay } from './queries.js';

const playReply = {
  teamIds: [text],
  calledOffGames: [gameReply],
  upcomingGames: [gameReply],
  unvotedGames: [gameReply],
};

export default [{ method: 'GET', url: '/me/play', access: 'member', reply: playReply, run: loadPlay }];
