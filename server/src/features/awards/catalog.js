import { BUILT_IN_ACHIEVEMENTS, describeRequirement } from '@pinnie/rules/awards';
import { BUILT_IN_SPORTS } from '@pinnie/rules/sports';
import { sql } from 'kysely';
import memoize from 'lodash/memoize.js';
import { rowsOf } from '../../platform/database.js';
import { listSports } from '../sports/queries.js';

const loadCustomAchievements = ctx =>
  rowsOf(
    ctx.db,
    sql`
      select id as code, 'school' as category, title, description, icon, tier, measure, threshold, sport, stat, is_secret
      from achievements where school_id = ${ctx.schoolId} order by created_at, id`,
  );

/** The built-in achievements, then the school's custom ones. */
export const loadAchievements = async ctx => [...BUILT_IN_ACHIEVEMENTS, ...(await loadCustomAchievements(ctx))];

function addRequirement(achievement, sports, t) {
  const sport = sports.find(({ key }) => key === achievement.sport);
  return { ...achievement, requirement: describeRequirement(achievement, sport, t) };
}

const translateBuiltInAchievements = memoize(t =>
  BUILT_IN_ACHIEVEMENTS.map(achievement => ({
    ...addRequirement(achievement, BUILT_IN_SPORTS, t),
    title: t(`rules.awards.titles.${achievement.code}`),
    description: '',
  })),
);

/** As `loadAchievements`, with `title` and `requirement` in the language of `ctx`. */
export async function loadTranslatedAchievements(ctx) {
  const customAchievements = await loadCustomAchievements(ctx);
  const sports = customAchievements.some(achievement => achievement.sport) ? await listSports(ctx) : [];
  return [
    ...translateBuiltInAchievements(ctx.t),
    ...customAchievements.map(achievement => addRequirement(achievement, sports, ctx.t)),
  ];
}

/** Returns `getRarity(code)`, which gives `{ holderCount, holderShare }` among the school's players. */
export async function loadRarities(ctx) {
  const rows = await ctx.db
    .selectFrom('achievementCounts as a')
    .innerJoin('playerCounts as p', 'p.schoolId', 'a.schoolId')
    .select(['a.code', 'a.holderCount', 'p.playerCount'])
    .where('a.schoolId', '=', ctx.schoolId)
    .execute();
  const rowsByCode = new Map(rows.map(row => [row.code, row]));
  return code => {
    const { holderCount = 0, playerCount } = rowsByCode.get(code) ?? {};
    return { holderCount, holderShare: playerCount ? holderCount / playerCount : 0 };
  };
}
