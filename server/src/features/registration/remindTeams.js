import { isRosterOpen } from '@pinnie/rules/leagues';
import { HOUR_MS } from '@pinnie/rules/time';
import keyBy from 'lodash/keyBy.js';
import { anyOf } from '../../platform/database.js';
import { againstRule } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { leagueRow } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { lockPlay } from '../standings/refreshStandings.js';
import { activeMembers } from '../teams/queries.js';
import { loadRegisteredTeams } from './queries.js';

const MIN_REMINDER_INTERVAL_MS = HOUR_MS;

async function sendReminders(ctx, league, teams) {
  const teamsById = keyBy(teams, 'id');
  const membersById = keyBy(await activeMembers(ctx, Object.keys(teamsById)), 'userId');
  await notify(ctx, {
    kind: 'shortTeam',
    userIds: Object.keys(membersById),
    text({ id, t, when }) {
      const team = teamsById[membersById[id].teamId];
      return {
        title: t('registration.reminder.title', { count: league.minRoster - team.memberCount }),
        body: t('registration.reminder.body', {
          team: team.name,
          league: league.name,
          minRoster: league.minRoster,
          deadline: when(league.rosterDeadline ?? league.regCloses),
        }),
        link: `/teams/${team.id}`,
      };
    },
  });
}

/** Reminds the players of the league's short teams, or of `teamId` alone. A team is reminded at most once an hour. */
export async function remindShortTeams(ctx, leagueId, { teamId }) {
  await lockPlay(ctx);
  const league = await leagueRow(ctx, leagueId);
  if (!isRosterOpen(league, ctx.now)) throw againstRule('registration.rostersClosed');
  const shortTeams = (await loadRegisteredTeams(ctx, 't.leagueId', leagueId)).filter(
    team => team.rosterState === 'short' && (!teamId || team.id === teamId),
  );
  if (!shortTeams.length) throw againstRule('registration.noShortTeams');
  const dueTeams = shortTeams.filter(
    team => !team.rosterRemindedAt || ctx.now - team.rosterRemindedAt >= MIN_REMINDER_INTERVAL_MS,
  );
  if (!dueTeams.length) throw againstRule('registration.alreadyReminded');

  await sendReminders(ctx, league, dueTeams);
  await ctx.db
    .updateTable('teams')
    .set({ rosterRemindedAt: ctx.now })
    .where('id', '=', anyOf(dueTeams.map(team => team.id)))
    .execute();
  const link = `/admin/leagues/${leagueId}/registration`;
  await logChange(ctx, 'registration.log.reminded', { count: dueTeams.length, league: league.name }, { link });
  ctx.changed(`league:${leagueId}`);
  return { teamCount: dueTeams.length };
}
