import { againstRule, firstOr404, notAllowed } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { leagueRow } from '../leagues/queries.js';
import { selectTeam } from './queries.js';

export function assertCanManage(ctx, team) {
  if (!ctx.isAdmin && team.captainId !== ctx.user.id) throw notAllowed('teams.captainOnly');
}

/** Locks a team's row, which serializes changes to its roster, and returns it with its `league`. */
export async function lockTeam(ctx, teamId) {
  const team = await firstOr404(selectTeam(ctx, teamId).forNoKeyUpdate());
  if (team.withdrawnAt) throw againstRule('teams.withdrawn');
  return { ...team, league: await leagueRow(ctx, team.leagueId) };
}

export function assertLeagueUnfinished(team) {
  if (team.league.status === 'complete') throw againstRule('teams.leagueComplete');
}

/** `lockTeam` for an admin at any time, or for the captain until the league is complete. */
export async function lockManagedTeam(ctx, teamId) {
  const team = await lockTeam(ctx, teamId);
  assertCanManage(ctx, team);
  if (!ctx.isAdmin) assertLeagueUnfinished(team);
  return team;
}

/** Writes `action` to the change log if the caller is an admin. A captain's own actions are not logged. */
export async function logStaffAction(ctx, action, team, { subjectId, link = `/teams/${team.id}`, ...details } = {}) {
  if (ctx.isAdmin) await logChange(ctx, `teams.log.${action}`, { team: team.name, ...details }, { subjectId, link });
}
