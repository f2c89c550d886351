import { isRegistrationOpen } from '@pinnie/rules/leagues';
import { INVITE_ALPHABET, INVITE_LENGTH, PINNIE_COLORS } from '@pinnie/rules/teams';
import { fold } from '@pinnie/rules/text';
import { againstRule, badInput, firstOr404 } from '../../platform/errors.js';
import { randomCode } from '../../platform/secrets.js';
import { divisionRow, leagueRow } from '../leagues/queries.js';
import { lockPlay, refreshStandings } from '../standings/refreshStandings.js';
import { loadTeam } from './queries.js';
import { addMember, teamInLeague } from './roster.js';

export async function unusedInviteCode(ctx) {
  const inviteCode = randomCode(INVITE_ALPHABET, INVITE_LENGTH);
  const holder = await ctx.db
    .selectFrom('teams')
    .select('id')
    .where(eb => eb.and({ schoolId: ctx.schoolId, inviteCode }))
    .executeTakeFirst();
  return holder ? unusedInviteCode(ctx) : inviteCode;
}

export async function resolveGroupId(ctx, league, groupId) {
  if (!league.isGroupLeague) return null;
  if (!groupId) throw badInput('teams.needsGroup', { field: 'groupId' });
  const group = await firstOr404(
    ctx.db
      .selectFrom('groups')
      .select('id')
      .where(eb => eb.and({ schoolId: ctx.schoolId, id: groupId, isArchived: false })),
  );
  return group.id;
}

/** Creates a team for `captainId`, by default the caller. `byStaff` lifts the registration window, as for a waitlist. */
export async function createTeam(
  ctx,
  { divisionId, name, color, groupId },
  { captainId = ctx.user.id, byStaff = false } = {},
) {
  await lockPlay(ctx);
  const division = await divisionRow(ctx, divisionId);
  const league = await leagueRow(ctx, division.leagueId);
  if (!byStaff && !isRegistrationOpen(league, ctx.now)) throw againstRule('teams.registrationClosed');
  if (await teamInLeague(ctx, league.id, captainId)) throw againstRule('teams.alreadyInLeague');
  const divisionTeams = await ctx.db
    .selectFrom('teams')
    .select('id')
    .where('divisionId', '=', divisionId)
    .where('withdrawnAt', 'is', null)
    .execute();
  if (divisionTeams.length >= division.maxTeams) throw againstRule('teams.divisionFull');

  const { id } = await ctx.db
    .insertInto('teams')
    .values({
      schoolId: ctx.schoolId,
      leagueId: league.id,
      divisionId,
      name,
      searchName: fold(name),
      color: color ?? PINNIE_COLORS[divisionTeams.length % PINNIE_COLORS.length],
      captainId,
      groupId: await resolveGroupId(ctx, league, groupId),
      inviteCode: await unusedInviteCode(ctx),
      createdAt: ctx.now,
    })
    .returning('id')
    .executeTakeFirst();
  await addMember(ctx, id, captainId, { byStaff });
  await refreshStandings(ctx, [divisionId]);
  ctx.changed('leagues');
  return loadTeam(ctx, id);
}
