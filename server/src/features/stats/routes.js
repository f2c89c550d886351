import { json, number, pageOf, text, time } from '../../platform/reply.js';

const lifetimeReply = {
  userId: text,
  sport: text,
  games: number,
  wins: number,
  losses: number,
  ties: number,
  points: number,
  fantasy: number,
  totals: json,
  sportsmanshipAvg: number,
  updatedAt: time,
};

async function myStats({ db, user, schoolId }) {
  const mine = db
    .selectFrom('lifetimeStats')
    .selectAll()
    .where('userId', '=', user.id)
    .where('schoolId', '=', schoolId);
  return { items: await mine.orderBy('games', 'desc').orderBy('sport').execute(), next: null };
}

export default [{ method: 'GET', url: '/me/stats', access: 'member', reply: pageOf(lifetimeReply), run: myStats }];
