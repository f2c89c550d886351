import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { hasPlayed } from '../awards/lines.js';
import { averageOf, countResults } from '../stats/index.js';
import { computeXp, countXpSources } from './levels.js';
import { computeStyleTags } from './styleTags.js';

/** The record, points and sportsmanship of `lines` across sports, with the sport keys by descending game count. */
export function summarizeCareer(lines) {
  const playedLines = lines.filter(hasPlayed);
  const gameCounts = countBy(playedLines, 'sport');
  return {
    ...countResults(playedLines),
    points: sumBy(playedLines, 'points'),
    sportsmanshipAvg: averageOf(playedLines.map(line => line.sportsmanship)),
    sports: sortBy(Object.keys(gameCounts), sport => -gameCounts[sport]),
  };
}

/** The figures on the front of a player's card. */
export function summarizeCard(history) {
  const xpSources = countXpSources(history);
  return {
    ...summarizeCareer(history.lines),
    xp: computeXp(xpSources),
    xpSources,
    tags: computeStyleTags(history.lines),
  };
}

/** The first player's record in the games that both played, as teammates and as opponents. */
export function compareRecords(lines, otherLines) {
  const otherTeamIds = new Map(otherLines.filter(hasPlayed).map(line => [line.gameId, line.teamId]));
  const sharedLines = lines.filter(line => hasPlayed(line) && otherTeamIds.has(line.gameId));
  return {
    together: countResults(sharedLines.filter(line => otherTeamIds.get(line.gameId) === line.teamId)),
    against: countResults(sharedLines.filter(line => otherTeamIds.get(line.gameId) !== line.teamId)),
  };
}
