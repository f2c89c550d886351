import { formTeams } from '@pinnie/rules/recruiting';
import { PINNIE_COLORS } from '@pinnie/rules/teams';
import { fold } from '@pinnie/rules/text';
import { sql } from 'kysely';
import range from 'lodash/range.js';
import { anyOf } from '../../platform/database.js';
import { againstRule, badInput, notFound } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { leagueRow } from '../leagues/queries.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { createTeam } from '../teams/createTeam.js';
import { notifyAboutTeam } from '../teams/notifications.js';
import { addMember } from '../teams/roster.js';
import { selectFreeAgents } from './freeAgents.js';

const MAX_AGENTS_PER_RUN = 500;

const listDivisions = (ctx, leagueId) =>
  ctx.db
    .selectFrom('divisions as d')
    .select(['d.id', 'd.name', 'd.nights'])
    .select(
      sql`d.max_teams - (select count(*) from teams where division_id = d.id and withdrawn_at is null)`.as(
        'vacancyCount',
      ),
    )
    .where('d.leagueId', '=', leagueId)
    .orderBy('d.position')
    .execute();

async function listUnusedNames(ctx, leagueId, nameCount) {
  const teams = await ctx.db.selectFrom('teams').select('searchName').where('leagueId', '=', leagueId).execute();
  const usedNames = new Set(teams.map(team => team.searchName));
  return range(1, usedNames.size + nameCount + 1)
    .map(number => ctx.t('recruiting.teamName', { number }))
    .filter(name => !usedNames.has(fold(name)));
}

export async function previewTeamFormation(ctx, leagueId, { teamSize }) {
  const { minRoster, maxRoster } = await leagueRow(ctx, leagueId);
  if (teamSize < minRoster || teamSize > maxRoster) {
    throw badInput('recruiting.invalidTeamSize', { field: 'teamSize', min: minRoster, max: maxRoster });
  }
  const agents = await selectFreeAgents(ctx, leagueId).orderBy('f.createdAt').limit(MAX_AGENTS_PER_RUN).execute();
  const divisions = await listDivisions(ctx, leagueId);
  const { teams, unassigned } = formTeams({ agents, divisions, teamSize, minRoster, maxRoster });
  const names = await listUnusedNames(ctx, leagueId, teams.length);
  return {
    unassigned,
    openDivisions: divisions.filter(division => division.vacancyCount > 0),
    teams: teams.map((team, index) => ({
      ...team,
      name: names[index],
      // Other teams take their default colors from the start of the list.
      color: PINNIE_COLORS.at(-1 - (index % PINNIE_COLORS.length)),
    })),
  };
}

async function assertFormationCurrent(ctx, league, teams) {
  if (league.status === 'complete') throw againstRule('teams.leagueComplete');
  const divisionIds = (await listDivisions(ctx, league.id)).map(division => division.id);
  if (teams.some(team => !divisionIds.includes(team.divisionId))) throw notFound();
  const userIds = teams.flatMap(team => team.userIds);
  const agents = await selectFreeAgents(ctx, league.id).where('f.userId', '=', anyOf(userIds)).execute();
  if (agents.length !== userIds.length) throw againstRule('recruiting.previewOutdated');
}

/** Creates the previewed `teams`, all or none. */
export async function createFormedTeams(ctx, leagueId, { teams }) {
  await lockPlay(ctx);
  const league = await leagueRow(ctx, leagueId);
  await assertFormationCurrent(ctx, league, teams);

  const items = [];
  for (const { userIds, ...fields } of teams) {
    const [captainId, ...memberIds] = userIds;
    const team = await createTeam(ctx, fields, { captainId, byStaff: true });
    for (const userId of memberIds) await addMember(ctx, team.id, userId, { byStaff: true, notifyCaptain: false });
    await notifyAboutTeam(ctx, team, 'teams.notices.added', memberIds);
    await notifyAboutTeam(ctx, team, 'recruiting.notices.formedCaptain', [captainId]);
    items.push(team);
  }
  const details = { count: teams.length, league: league.name };
  await logChange(ctx, 'recruiting.log.formed', details, { link: `/leagues/${leagueId}` });
  return { items, next: null };
}
