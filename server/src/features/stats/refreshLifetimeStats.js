import { sumLines } from '@pinnie/rules/stats';
import groupBy from 'lodash/groupBy.js';
import { anyOf, upsertMany } from '../../platform/database.js';

/** Recomputes these players' lifetime stats in these sports from their games. */
export async function refreshLifetimeStats(ctx, userIds, sports) {
  const { db, schoolId } = ctx;
  const matchesPlayers = eb =>
    eb.and([eb('schoolId', '=', schoolId), eb('userId', '=', anyOf(userIds)), eb('sport', '=', anyOf(sports))]);
  const lines = await db
    .selectFrom('gamePlayers')
    .select(['userId', 'sport', 'result', 'countedValues', 'points', 'fantasy', 'sportsmanship'])
    .where(matchesPlayers)
    .where('result', 'is not', null)
    .execute();
  const lineGroups = Object.values(groupBy(lines, line => line.userId + line.sport));

  const hasGroupWithoutGames = lineGroups.length < userIds.length * sports.length;
  if (hasGroupWithoutGames) await db.deleteFrom('lifetimeStats').where(matchesPlayers).execute();
  await upsertMany(
    db,
    'lifetimeStats',
    lineGroups.map(playerLines => ({
      schoolId,
      userId: playerLines[0].userId,
      sport: playerLines[0].sport,
      ...sumLines(playerLines),
      updatedAt: ctx.now,
    })),
    { keyFields: ['userId', 'schoolId', 'sport'] },
  );
}
