import { firstOr404 } from '../../platform/errors.js';
import { page } from '../../platform/paging.js';
import { selectGames } from '../games/queries.js';
import { selectPlayers } from './directory.js';
import { listEjections } from './ejections.js';
import { selectSchoolUser } from './queries.js';
import { listSuspensions } from './suspensions.js';

const MAX_LISTED_TEAMS = 100;

const listTeams = (ctx, userId) =>
  ctx.db
    .selectFrom('memberships as m')
    .innerJoin('teams as t', 't.id', 'm.teamId')
    .innerJoin('leagues as l', 'l.id', 't.leagueId')
    .select(['t.id', 't.name', 't.color', 't.wins', 't.losses', 't.ties', 'm.status'])
    .select(['l.name as leagueName', 'l.season'])
    .select(eb => eb('t.captainId', 'is not distinct from', eb.ref('m.userId')).as('isCaptain'))
    .where('m.schoolId', '=', ctx.schoolId)
    .where('m.userId', '=', userId)
    .where('m.status', '!=', 'invited')
    .orderBy('l.regCloses', 'desc')
    .limit(MAX_LISTED_TEAMS)
    .execute();

const findRequiredWaiver = (ctx, userId) =>
  ctx.db
    .selectFrom('waivers as w')
    .leftJoin('waiverAcceptances as a', join => join.onRef('a.waiverId', '=', 'w.id').on('a.userId', '=', userId))
    .select(['w.title', 'w.version', 'a.acceptedAt'])
    .where('w.schoolId', '=', ctx.schoolId)
    .where('w.isRequired', '=', true)
    .executeTakeFirst();

export const loadPlayerProfile = async (ctx, userId) => ({
  ...(await firstOr404(selectPlayers(ctx).where('u.id', '=', userId))),
  teams: await listTeams(ctx, userId),
  waiver: (await findRequiredWaiver(ctx, userId)) ?? null,
  ejections: await listEjections(ctx, userId),
  suspensions: await listSuspensions(ctx, userId),
});

/** Returns a page of the games that a player was counted in or is checked in for, newest first. */
export async function listPlayerGames(ctx, userId, paging) {
  await firstOr404(selectSchoolUser(ctx, userId));
  const games = selectGames(ctx)
    .innerJoin('gamePlayers as p', 'p.gameId', 'g.id')
    .select(['p.result', 'p.statValues as values'])
    .where('p.userId', '=', userId)
    .where(eb => eb('p.result', 'is not', null).or('p.checkedIn', '=', true));
  return page(games, paging, { by: ['g.startsAt', 'g.id'], direction: 'desc' });
}

/** Returns the signed-in player's active suspension and undecided ejection. Either may be null. */
export async function loadOwnDiscipline(ctx) {
  const suspensions = await listSuspensions(ctx, ctx.user.id);
  const ejections = await listEjections(ctx, ctx.user.id);
  return {
    suspension: suspensions.find(suspension => suspension.isActive) ?? null,
    ejection: ejections.find(ejection => !ejection.decidedAt) ?? null,
  };
}
