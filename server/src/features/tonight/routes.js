import { day, line, record } from '@pinnie/rules/validation';
import { bool, number, text, time } from '../../platform/reply.js';
import { playerReply } from '../accounts/replies.js';
import { classReply, closureReply } from '../closures/replies.js';
import { gameReply } from '../games/replies.js';
import { loadBoard } from './board.js';
import { searchSchool } from './search.js';
import { loadSetupProgress } from './setup.js';
import { listTasks } from './tasks.js';

export default [
  {
    method: 'GET',
    url: '/admin/tonight',
    access: 'admin',
    query: record({ date: day() }),
    reply: {
      date: text,
      games: [{ ...gameReply, isShort: bool }],
      classes: [{ ...classReply, endsAt: time, status: text }],
      closures: [closureReply],
      checkIns: { checkedInCount: number, rosterCount: number },
      missingScores: { count: number, oldestAt: time },
      forfeitRates: [{ season: text, rate: number }],
    },
    run: (ctx, { query }) => loadBoard(ctx, query.date),
  },
  {
    method: 'GET',
    url: '/admin/tasks',
    access: 'admin',
    reply: {
      items: [{ kind: text, name: text, count: number, requiredCount: number, startsAt: time, link: text }],
      setup: {
        venueCount: number,
        league: { id: text, name: text, status: text, minRoster: number, eligibleTeamCount: number },
      },
    },
    run: async ctx => ({ items: await listTasks(ctx), setup: await loadSetupProgress(ctx) }),
  },
  {
    method: 'GET',
    url: '/admin/search',
    access: 'admin',
    query: record({ q: line(60).required() }),
    reply: {
      players: [{ ...playerReply, email: text }],
      teams: [{ id: text, name: text, color: text, leagueName: text, season: text }],
      leagues: [{ id: text, name: text, season: text, sport: text }],
    },
    run: (ctx, { query }) => searchSchool(ctx, query.q),
  },
];
