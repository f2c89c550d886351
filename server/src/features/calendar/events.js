import { DAY_MS, dayOf } from '@pinnie/rules/time';
import { playedBy, selectGames } from '../games/queries.js';
import { matchupOf } from '../games/tellPlayers.js';

const HISTORY_DAYS = 60;
const MAX_EVENTS_PER_KIND = 500;
const EVENT_COLUMNS = ['e.id', 'e.title', 'e.venue', 'e.startsAt', 'e.endsAt', 'e.status', 'e.version'];

const listRecent = (ctx, query, startColumn) =>
  query
    .where(startColumn, '>=', new Date(ctx.now - HISTORY_DAYS * DAY_MS))
    .orderBy(startColumn)
    .limit(MAX_EVENTS_PER_KIND)
    .execute();

async function listGameEvents(ctx) {
  const games = await listRecent(ctx, selectGames(ctx).where(playedBy(ctx.user.id)), 'g.startsAt');
  return games.map(game => ({
    ...game,
    title: matchupOf(game, ctx.t),
    description: [game.leagueName, game.statusReason].filter(Boolean).join('\n'),
    path: `/games/${game.id}`,
  }));
}

async function listClassEvents(ctx) {
  const query = ctx.db
    .selectFrom('bookings as b')
    .innerJoin('fitnessClasses as e', 'e.id', 'b.classId')
    .select([...EVENT_COLUMNS, 'e.statusReason as description'])
    .where(eb => eb.and({ 'b.schoolId': ctx.schoolId, 'b.userId': ctx.user.id, 'b.state': 'booked' }));
  const classes = await listRecent(ctx, query, 'e.startsAt');
  return classes.map(event => ({ ...event, path: `/fitness?date=${dayOf(event.startsAt, ctx.school.timezone)}` }));
}

async function listClubEvents(ctx) {
  const query = ctx.db
    .selectFrom('clubMembers as m')
    .innerJoin('clubs as c', 'c.id', 'm.clubId')
    .innerJoin('clubEvents as e', 'e.clubId', 'm.clubId')
    .select([...EVENT_COLUMNS, 'e.clubId', 'c.name as description'])
    .where(eb => eb.and({ 'm.schoolId': ctx.schoolId, 'm.userId': ctx.user.id }))
    .where('m.state', '!=', 'requested');
  const events = await listRecent(ctx, query, 'e.startsAt');
  return events.map(event => ({ ...event, path: `/clubs/${event.clubId}` }));
}

/** The caller's games, booked classes and club events, each with `EVENT_COLUMNS`, a `description` and an app `path`. */
export const listEvents = async ctx => [
  ...(await listGameEvents(ctx)),
  ...(await listClassEvents(ctx)),
  ...(await listClubEvents(ctx)),
];
