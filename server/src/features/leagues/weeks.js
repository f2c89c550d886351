import { listScheduleWeeks } from '@pinnie/rules/leagues';
import { sql } from 'kysely';
import { divisionRow } from './queries.js';

export async function loadScheduleWeeks(ctx, divisionId) {
  await divisionRow(ctx, divisionId);
  const teams = await ctx.db
    .selectFrom('teams')
    .select(['id', 'name', 'color'])
    .where('divisionId', '=', divisionId)
    .where('withdrawnAt', 'is', null)
    .orderBy('searchName')
    .execute();
  const games = await ctx.db
    .selectFrom('games')
    .select(['homeTeamId', 'awayTeamId', 'isPlayoff'])
    .select(sql`(starts_at at time zone ${ctx.school.timezone})::date`.as('date'))
    .where('divisionId', '=', divisionId)
    .execute();
  return { items: listScheduleWeeks(teams, games), next: null };
}
