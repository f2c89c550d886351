import { isRegistrationOpen } from '@pinnie/rules/leagues';
import { MAX_WAITLIST_LENGTH } from '@pinnie/rules/registration';
import { fold } from '@pinnie/rules/text';
import { againstRule, firstOr404, notAllowed } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { divisionRow, leagueRow, loadLeague } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { resolveGroupId } from '../teams/createTeam.js';
import { isTeamNameTaken } from './promoteWaitlist.js';
import { findMyWaitlistEntry, selectWaitlist } from './queries.js';

async function assertCanJoinWaitlist(ctx, league, divisionId, { name }) {
  const division = league.divisions.find(({ id }) => id === divisionId);
  if (!isRegistrationOpen(league, ctx.now)) throw againstRule('teams.registrationClosed');
  if (league.myTeamId) throw againstRule('teams.alreadyInLeague');
  if (division.teamCount < division.maxTeams) throw againstRule('registration.divisionHasRoom');
  if (await isTeamNameTaken(ctx, league.id, name)) throw againstRule('teams.nameTaken', { field: 'name' });
}

export async function joinWaitlist(ctx, divisionId, team) {
  await lockPlay(ctx);
  const league = await loadLeague(ctx, (await divisionRow(ctx, divisionId)).leagueId);
  await assertCanJoinWaitlist(ctx, league, divisionId, team);
  await ctx.db
    .insertInto('waitlistEntries')
    .values({
      schoolId: ctx.schoolId,
      leagueId: league.id,
      divisionId,
      userId: ctx.user.id,
      name: team.name,
      searchName: fold(team.name),
      color: team.color,
      groupId: await resolveGroupId(ctx, league, team.groupId),
      createdAt: ctx.now,
    })
    .execute();
  const entry = await findMyWaitlistEntry(ctx, league.id);
  if (entry.rank > MAX_WAITLIST_LENGTH) throw againstRule('registration.waitlistFull');
  ctx.changed(`league:${league.id}`);
  return entry;
}

async function reportRemoval(ctx, entry) {
  const names = { team: entry.name, league: (await leagueRow(ctx, entry.leagueId)).name };
  const link = `/leagues/${entry.leagueId}`;
  await notify(ctx, {
    kind: 'waitlist',
    userIds: [entry.userId],
    text: ({ t }) => ({ title: t('registration.removed.title'), body: t('registration.removed.body', names), link }),
  });
  await logChange(ctx, 'registration.log.removed', names, { link });
}

/** Deletes a waitlist entry on behalf of its captain or an admin. */
export async function deleteWaitlistEntry(ctx, id) {
  await lockPlay(ctx);
  const entry = await firstOr404(selectWaitlist(ctx).where('w.id', '=', id));
  const isOwnEntry = entry.userId === ctx.user.id;
  if (!isOwnEntry && !ctx.isAdmin) throw notAllowed();
  await ctx.db.deleteFrom('waitlistEntries').where('id', '=', id).execute();
  if (!isOwnEntry) await reportRemoval(ctx, entry);
  ctx.changed(`league:${entry.leagueId}`);
}
