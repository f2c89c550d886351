import { getFutureDay } from './notices.js';

/** A campus with one game at 19:00 on Court 1 in two days. `callOff(fields)` postpones that whole day by default. */
export async function createGameDay(campus) {
  const day = getFutureDay(campus, 2);
  const matchup = await campus.matchup({ game: { startsAt: day.getInstant('19:00') } });
  const closureFields = { date: day.date, status: 'postponed', reason: 'Lightning' };
  return {
    ...matchup,
    ...day,
    campus,
    admin: campus.admin,
    closureFields,
    callOff: fields => campus.admin.post('/closures', { ...closureFields, ...fields }),
    loadGame: ({ id }) => campus.admin.get(`/games/${id}`),
  };
}
