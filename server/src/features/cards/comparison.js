import { hasPlayed } from '@pinnie/rules/awards';
import { compareRecords } from '@pinnie/rules/cards';
import { summarizeSport } from '@pinnie/rules/stats';
import intersection from 'lodash/intersection.js';
import { listSports } from '../sports/queries.js';
import { loadPlayerLines } from '../stats/lines.js';
import { loadCard } from './queries.js';

/** Compares the signed-in user with another player. Each pair in the result has the signed-in user first. */
export async function loadComparison(ctx, otherUserId) {
  const userIds = [ctx.user.id, otherUserId];
  const cards = await Promise.all(userIds.map(userId => loadCard(ctx, userId)));
  const lines = (await loadPlayerLines(ctx, userIds)).filter(hasPlayed);
  const linesByPlayer = userIds.map(userId => lines.filter(line => line.userId === userId));
  const sports = await listSports(ctx);

  const compareSport = sportKey => {
    const sport = sports.find(({ key }) => key === sportKey);
    const summaries = linesByPlayer.map(playerLines =>
      summarizeSport(
        sport,
        playerLines.filter(line => line.sport === sportKey),
      ),
    );
    return { sport: sportKey, summaries };
  };

  return {
    cards,
    ...compareRecords(...linesByPlayer),
    sharedSports: intersection(cards[0].sports, cards[1].sports).map(compareSport),
  };
}
