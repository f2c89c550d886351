import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';

const getPairKey = ([a, b]) => JSON.stringify(a < b ? [a, b] : [b, a]);

/** Lists every pair once, round by round, by the circle method. */
function listRoundRobinPairs(teams) {
  const [pivot, ...others] = teams.length % 2 ? [null, ...teams] : teams;
  return range(others.length).flatMap(round => {
    const circle = [pivot, ...others.slice(round), ...others.slice(0, round)];
    const pairs = range(circle.length / 2).map(index => [circle[index], circle.at(-1 - index)]);
    return pairs.filter(pair => !pair.includes(null));
  });
}

/** Returns the multiset difference of two lists of unordered pairs. */
function subtractPairs(pairs, removedPairs) {
  const removalCounts = countBy(removedPairs, getPairKey);
  return pairs.filter(pair => {
    const key = getPairKey(pair);
    if (!removalCounts[key]) return true;
    removalCounts[key]--;
    return false;
  });
}

/** Finds a selected pair (a, b) that can give way to the unused pairs (first, a) and (second, b). */
function findAugmentation(selectedPairs, unusedPairs, capacities) {
  const unusedKeys = new Set(unusedPairs.map(getPairKey));
  const openTeams = [...capacities.keys()].filter(team => capacities.get(team) > 0);
  for (const first of openTeams) {
    for (const second of openTeams.filter(team => team !== first || capacities.get(team) > 1)) {
      const index = selectedPairs.findIndex(
        ([a, b]) => unusedKeys.has(getPairKey([first, a])) && unusedKeys.has(getPairKey([second, b])) && first !== b,
      );
      if (index >= 0) return { index, first, second };
    }
  }
  return null;
}

/** Selects as many of `candidates` as it can, with each team in at most `capacities.get(team)` of them. */
function selectWithinCapacity(candidates, capacities) {
  const consumeCapacity = teams => teams.forEach(team => capacities.set(team, capacities.get(team) - 1));
  const selected = [];
  for (const pair of candidates) {
    if (pair.some(team => capacities.get(team) <= 0)) continue;
    selected.push(pair);
    consumeCapacity(pair);
  }

  for (;;) {
    const augmentation = findAugmentation(selected, subtractPairs(candidates, selected), capacities);
    if (!augmentation) return selected;
    const { index, first, second } = augmentation;
    const [a, b] = selected[index];
    selected.splice(index, 1, [first, a], [second, b]);
    consumeCapacity([first, second]);
  }
}

/**
 * Lists the pairs that a division must still play after `fixedPairs`: `meetings` round robins, with at most `gameCap`
 * games for each team. A division that lists its own `pairs` plays exactly those.
 */
export function listRequiredPairs({ teams, pairs, meetings = 1, gameCap }, fixedPairs = []) {
  if (pairs) return pairs;
  const roundRobin = listRoundRobinPairs(teams);
  const candidates = subtractPairs(
    range(meetings).flatMap(() => roundRobin),
    fixedPairs,
  );
  if (gameCap == null) return candidates;

  const fixedCounts = countBy(fixedPairs.flat());
  return selectWithinCapacity(candidates, new Map(teams.map(team => [team, gameCap - (fixedCounts[team] ?? 0)])));
}
