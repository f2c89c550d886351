import { EXPERIENCE_LEVELS, WEEKDAYS } from '@pinnie/rules/recruiting';
import { HOUR_MS } from '@pinnie/rules/time';
import { invitePlayer } from '../../../server/src/features/recruiting/invitations.js';
import { requestToJoin } from '../../../server/src/features/recruiting/joinRequests.js';
import { createTeam } from '../../../server/src/features/teams/createTeam.js';
import { addMember } from '../../../server/src/features/teams/roster.js';
import { insertMany, updateMany } from '../../../server/src/platform/database.js';

async function listStudentsWithoutTeam(ctx, campus, league) {
  const members = await ctx.db.selectFrom('memberships').select('userId').where('leagueId', '=', league.id).execute();
  const memberIds = new Set(members.map(member => member.userId));
  return campus.random.shuffle(campus.students.filter(student => !memberIds.has(student.id)));
}

/** Lists `agentCount` students as free agents in `league`, and returns them. */
const addFreeAgents = (campus, league, agentCount) =>
  campus.as(null, async ctx => {
    const { random } = campus;
    const students = (await listStudentsWithoutTeam(ctx, campus, league)).slice(0, agentCount);
    const rows = students.map((student, index) => ({
      schoolId: ctx.schoolId,
      leagueId: league.id,
      userId: student.id,
      nights: random.sample(WEEKDAYS.slice(0, 5), random.int(1, 4)).sort(),
      experience: random.pick(EXPERIENCE_LEVELS),
      createdAt: new Date(campus.now - index * 5 * HOUR_MS),
    }));
    await insertMany(ctx.db, 'freeAgents', rows);
    return students;
  });

/** Gives Maya a team that is still filling, with requests and an invitation, and gives Riley an invitation. */
export default async function addRecruiting(campus) {
  const { dodgeball, basketball, ultimate } = campus.leagues;
  await addFreeAgents(campus, basketball, 4);
  await addFreeAgents(campus, ultimate, 3);
  const [teammate, invitee, ...agents] = await addFreeAgents(campus, dodgeball, 20);

  const fields = { divisionId: dodgeball.divisions[1].id, name: 'Duck Duck Loose', color: 'teal' };
  const team = await campus.as(campus.maya, ctx => createTeam(ctx, fields));
  const recruitingTeams = [team, ...dodgeball.teams.slice(0, 4), ...ultimate.teams.slice(0, 2)];
  await campus.as(campus.maya, async ctx => {
    for (const player of [campus.theo, teammate]) await addMember(ctx, team.id, player.id);
    await invitePlayer(ctx, team.id, invitee.id);
    const rows = recruitingTeams.map(({ id }) => ({ id, isRecruiting: true }));
    await updateMany(ctx.db, 'teams', rows);
  });
  for (const agent of agents.slice(0, 2)) await campus.as(agent, ctx => requestToJoin(ctx, team.id));

  const [invitingTeam] = dodgeball.teams;
  await campus.as(invitingTeam.players[0], ctx => invitePlayer(ctx, invitingTeam.id, campus.riley.id));
}
