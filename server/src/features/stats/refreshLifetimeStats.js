import { sumLines } from '@pinnie/rules/stats';
import groupBy from 'lodash/groupBy.js';
import { anyOf, insertMany } from '../../platform/database.js';

/** Recomputes these players' lifetime stats in these sports from their games. */
export async function refreshLifetimeStats(ctx, userIds, sports) {
  const { db, schoolId } = ctx;
  const theirs = eb =>
    eb.and([eb('schoolId', '=', schoolId), eb('userId', '=', anyOf(userIds)), eb('sport', '=', anyOf(sports))]);
  const lines = await db
    .selectFrom('gamePlayers')
    .select(['userId', 'sport', 'result', 'countedValues', 'points', 'fantasy', 'sportsmanship'])
    .where(theirs)
    .where('result', 'is not', null)
    .execute();
  const careers = Object.values(groupBy(lines, line => line.userId + line.sport));

  await db.deleteFrom('lifetimeStats').where(theirs).execute();
  await insertMany(
    db,
    'lifetimeStats',
    careers.map(career => ({
      schoolId,
      userId: career[0].userId,
      sport: career[0].sport,
      ...sumLines(career),
      updatedAt: ctx.now,
    })),
  );
}
