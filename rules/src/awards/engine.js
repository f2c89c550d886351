import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isChampionshipWin } from './lines.js';
import { MEASURES } from './measures.js';

/**
 * Evaluates an achievement against `history`, which is `{ lines, counts }` with lines oldest first.
 * Returns `{ progress, isEarned, line }`, where `line` is the one that first reached the threshold, if any.
 * The progress of a streak is its current length.
 */
export function evaluateAchievement(achievement, history) {
  const { measure, threshold, sport } = achievement;
  const { source, includesLine, getSeries } = MEASURES[measure];
  if (source !== 'games') {
    const progress = history.counts[measure] ?? 0;
    return { progress, isEarned: progress >= threshold };
  }
  const lines = history.lines.filter(line => includesLine(line) && (!sport || line.sport === sport));
  const series = getSeries(lines, achievement);
  const index = series.findIndex(value => value >= threshold);
  return { progress: series.at(-1) ?? 0, isEarned: index >= 0, line: lines[index] };
}

const getOrigin = line => ({
  gameId: line?.gameId ?? null,
  teamId: line?.teamId ?? null,
  earnedAt: line?.endedAt ?? null,
});

/** Every achievement and trophy that `history` earns. `earnedAt` is null for an award that no game earned. */
export function computeAwards(achievements, history) {
  const earnedAchievements = achievements.flatMap(achievement => {
    const { isEarned, line } = evaluateAchievement(achievement, history);
    return isEarned ? [{ kind: 'achievement', code: achievement.code, leagueId: null, ...getOrigin(line) }] : [];
  });
  const trophies = uniqBy(history.lines.filter(isChampionshipWin), 'leagueId').map(line => ({
    kind: 'trophy',
    code: 'champion',
    leagueId: line.leagueId,
    ...getOrigin(line),
  }));
  return [...trophies, ...earnedAchievements];
}

/** The non-secret achievement that `history` is proportionally closest to, with its `progress`. The first wins a tie. */
export function findNearestAchievement(lockedAchievements, history) {
  const candidates = lockedAchievements
    .filter(({ isSecret, measure }) => !isSecret && measure !== 'manual')
    .map(achievement => ({ ...achievement, progress: evaluateAchievement(achievement, history).progress }));
  return maxBy(candidates, ({ progress, threshold }) => progress / threshold) ?? null;
}
