import { againstRule, firstOr404, notFound } from '../../platform/errors.js';
import { logChange } from '../changeLog/logChange.js';
import { loadLeague } from '../leagues/queries.js';
import { notify } from '../notices/notify.js';
import { lockPlay, refreshStandings } from '../standings/refreshStandings.js';
import { activeMembers, selectTeam } from '../teams/queries.js';
import { promoteWaitlist } from './promoteWaitlist.js';

async function assertMovable(ctx, team, league, division) {
  if (league.status === 'complete') throw againstRule('registration.leagueComplete');
  if (team.withdrawnAt) throw againstRule('teams.withdrawn');
  if (division.teamCount >= division.maxTeams) throw againstRule('teams.divisionFull');
  const game = await ctx.db
    .selectFrom('games')
    .select('id')
    .where(eb => eb.or({ homeTeamId: team.id, awayTeamId: team.id }))
    .where(eb => eb('status', '!=', 'cancelled').or('isPlayoff', '=', true))
    .limit(1)
    .executeTakeFirst();
  if (game) throw againstRule('registration.teamHasGames', { team: team.name });
}

export async function moveTeam(ctx, teamId, divisionId) {
  await lockPlay(ctx);
  const team = await firstOr404(selectTeam(ctx, teamId));
  const league = await loadLeague(ctx, team.leagueId);
  const division = league.divisions.find(({ id }) => id === divisionId);
  if (!division) throw notFound();
  if (divisionId === team.divisionId) return;
  await assertMovable(ctx, team, league, division);

  await ctx.db.updateTable('teams').set({ divisionId }).where('id', '=', teamId).execute();
  await refreshStandings(ctx, [team.divisionId, divisionId]);

  const names = { team: team.name, division: division.name, league: league.name };
  const link = `/teams/${teamId}`;
  const userIds = (await activeMembers(ctx, [teamId])).map(member => member.userId);
  await notify(ctx, {
    kind: 'team',
    userIds,
    text: ({ t }) => ({ title: t('registration.moved.title'), body: t('registration.moved.body', names), link }),
  });
  await logChange(ctx, 'registration.log.moved', names, { link });
  ctx.changed('leagues', `league:${league.id}`);
  ctx.changedFor(userIds, 'myTeams');
  await promoteWaitlist(ctx, [team.divisionId]);
}
