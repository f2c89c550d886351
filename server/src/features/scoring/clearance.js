import { suspendedAmong } from '../players/suspended.js';
import { findUsersWithoutWaiver } from '../waivers/queries.js';

/** Returns `players` (`{ userId, isOnRoster }`) with `isCleared`. Only admins also get the `clearanceIssues`. */
export async function addClearance(ctx, players) {
  const userIds = players.map(player => player.userId).filter(Boolean);
  const suspendedIds = await suspendedAmong(ctx, userIds);
  const idsWithoutWaiver = new Set(await findUsersWithoutWaiver(ctx, userIds));
  return players.map(player => {
    const issues = [
      !player.isOnRoster && 'roster',
      idsWithoutWaiver.has(player.userId) && 'waiver',
      suspendedIds.has(player.userId) && 'suspension',
    ].filter(Boolean);
    return { ...player, isCleared: issues.length === 0, clearanceIssues: ctx.isAdmin ? issues : undefined };
  });
}
