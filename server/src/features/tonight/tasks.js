import { sideOf } from '@pinnie/rules/games';
import { DAY_MS } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { rowsOf } from '../../platform/database.js';
import { selectGames } from '../games/queries.js';
import {
  IS_ELIGIBLE_TEAM,
  countFailedNotices,
  countMissingScores,
  countRows,
  countUndecidedEjections,
  findShortTeams,
} from './queries.js';

const MAX_TASKS_PER_KIND = 5;

async function findShortTeamTasks(ctx) {
  const games = await selectGames(ctx)
    .where('g.startsAt', '>', ctx.now)
    .where('g.startsAt', '<', new Date(+ctx.now + DAY_MS))
    .orderBy('g.startsAt')
    .execute();
  return (await findShortTeams(ctx, games)).map(({ gameId, teamId, attendingCount, requiredCount }) => {
    const game = games.find(({ id }) => id === gameId);
    return {
      kind: 'shortTeam',
      name: game[sideOf(game, teamId)].name,
      count: attendingCount,
      requiredCount,
      startsAt: game.startsAt,
      link: `/games/${gameId}`,
    };
  });
}

const loadLeagueStates = ctx =>
  rowsOf(
    ctx.db,
    sql`
      select l.id, l.name,
        case when l.reg_closes > ${ctx.now} or l.status = 'open'
          then (select count(*) from waitlist_entries where league_id = l.id) else 0 end as waitlist_count,
        l.status = 'open' and l.reg_closes <= ${ctx.now} and exists (
          select from teams t where t.league_id = l.id and ${IS_ELIGIBLE_TEAM} group by t.division_id having count(*) > 1
        ) as needs_schedule,
        l.status = 'active' and exists (select from games where league_id = l.id and status in ('final', 'forfeit'))
          and not exists (
            select from games where league_id = l.id and status in ('scheduled', 'in_progress', 'postponed')
          ) as needs_playoffs
      from leagues l where l.school_id = ${ctx.schoolId} and l.status <> 'complete' order by l.reg_closes, l.id`,
  );

function createLeagueTasks(leagues) {
  const createTasks = (kind, field, getLink) =>
    leagues
      .filter(league => league[field])
      .slice(0, MAX_TASKS_PER_KIND)
      .map(league => ({ kind, name: league.name, count: Number(league[field]), link: getLink(league.id) }));
  return [
    ...createTasks('waitlist', 'waitlistCount', id => `/admin/leagues/${id}/registration`),
    ...createTasks('unscheduledLeague', 'needsSchedule', id => `/admin/schedule?leagueId=${id}`),
    ...createTasks('playoffsDue', 'needsPlayoffs', id => `/admin/leagues/${id}/playoffs`),
  ];
}

const IS_POSTPONED = sql`status = 'postponed' and (select status from leagues where id = league_id) <> 'complete'`;
const IS_PENDING_AFFILIATION = sql`group_id is not null and not group_approved and not group_declined`;

/** What waits for an admin, most urgent first. Each task has the `link` of the screen that resolves it. */
export async function listTasks(ctx) {
  const [missing, shortTeams, postponed, ejections, failedNotices, leagues, affiliations, clubRequests] =
    await Promise.all([
      countMissingScores(ctx),
      findShortTeamTasks(ctx),
      countRows(ctx, 'games', IS_POSTPONED),
      countUndecidedEjections(ctx),
      countFailedNotices(ctx),
      loadLeagueStates(ctx),
      countRows(ctx, 'teams', IS_PENDING_AFFILIATION),
      countRows(ctx, 'clubMembers', sql`state = 'requested'`),
    ]);
  const createTask = (kind, count, link) => (count > 0 ? [{ kind, count, link }] : []);
  return [
    ...createTask('missingScores', missing.count, '/admin/scores?tab=missing'),
    ...shortTeams.slice(0, MAX_TASKS_PER_KIND),
    ...createTask('postponedGames', postponed, '/admin/make-ups'),
    ...createTask('ejections', ejections, '/admin/players?filter=ejected'),
    ...createTask('failedNotices', failedNotices, '/admin/notices?filter=failed'),
    ...createLeagueTasks(leagues),
    ...createTask('affiliations', affiliations, '/admin/groups?tab=approvals'),
    ...createTask('clubRequests', clubRequests, '/admin/clubs'),
  ];
}
