import { BUILT_IN_SPORTS } from '@pinnie/rules/sports';

const ownSports = ctx => ctx.db.selectFrom('sports').selectAll().where('schoolId', '=', ctx.schoolId);

/** The built-in sports, then the school's own. */
export const listSports = async ctx => [...BUILT_IN_SPORTS, ...(await ownSports(ctx).orderBy('name').execute())];

export const findSport = async (ctx, key) =>
  BUILT_IN_SPORTS.find(sport => sport.key === key) ?? ownSports(ctx).where('key', '=', key).executeTakeFirst();
