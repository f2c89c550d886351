import { fold } from '@pinnie/rules/text';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import truncate from 'lodash/truncate.js';
import { anyOf } from '../../platform/database.js';
import { Refusal } from '../../platform/errors.js';
import { loadLeague } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { createTeam } from '../teams/createTeam.js';
import { selectWaitlist } from './queries.js';

// Leaves room for a numeric suffix within the 40 characters of a team name.
const MAX_NAME_PREFIX_LENGTH = 36;

export async function isTeamNameTaken(ctx, leagueId, name) {
  const team = await ctx.db
    .selectFrom('teams')
    .select('id')
    .where(eb => eb.and({ leagueId, searchName: fold(name) }))
    .executeTakeFirst();
  return Boolean(team);
}

/** Returns the entry's name, with a numeric suffix if another team took it while the entry waited. */
async function findUnusedName(ctx, entry) {
  const prefix = truncate(entry.name, { length: MAX_NAME_PREFIX_LENGTH, omission: '' });
  let name = entry.name;
  for (let suffix = 2; await isTeamNameTaken(ctx, entry.leagueId, name); suffix++) name = `${prefix} ${suffix}`;
  return name;
}

/** Returns the new team, or null if a rule refuses its captain. A refusal must not fail the change that made room. */
async function tryCreateTeam(ctx, entry) {
  const fields = { ...entry, name: await findUnusedName(ctx, entry) };
  await sql`savepoint waitlist_promotion`.execute(ctx.db);
  try {
    return await createTeam(ctx, fields, { captainId: entry.userId, byStaff: true });
  } catch (error) {
    if (!(error instanceof Refusal) && error.constraint !== 'one_team_a_league') throw error;
    await sql`rollback to savepoint waitlist_promotion`.execute(ctx.db);
    return null;
  }
}

async function promoteEntries(ctx, league, division, entries) {
  let vacancyCount = division.maxTeams - division.teamCount;
  for (const entry of entries) {
    if (vacancyCount <= 0) return;
    const team = await tryCreateTeam(ctx, entry);
    if (!team) continue;
    vacancyCount -= 1;
    const names = { team: team.name, division: division.name, league: league.name };
    await notify(ctx, {
      kind: 'waitlist',
      userIds: [entry.userId],
      text: ({ t }) => ({
        title: t('registration.promoted.title'),
        body: t('registration.promoted.body', names),
        link: `/teams/${team.id}`,
      }),
    });
  }
}

/**
 * Fills the vacancies of `divisionIds`, all of one league, from their waitlists in order. The `memberJoined` listener
 * deletes each promoted entry. The caller holds `lockPlay`.
 */
export async function promoteWaitlist(ctx, divisionIds) {
  const entries = await selectWaitlist(ctx).where('w.divisionId', '=', anyOf(divisionIds)).execute();
  if (!entries.length) return;
  const league = await loadLeague(ctx, entries[0].leagueId);
  const entriesByDivision = groupBy(entries, 'divisionId');
  for (const division of league.divisions)
    await promoteEntries(ctx, league, division, entriesByDivision[division.id] ?? []);
}
