import { fold } from '../text/index.js';
import { IMPORT_FIELDS } from './columns.js';
import { getNameKey } from './matchTeam.js';
import { splitDateTime } from './parseTime.js';

const MAX_CELL_LENGTH = 200;
const MATCHUP_SEPARATOR = / (vs?\.?|versus|contra|@|at|[-–]) /gi;
const PLACEHOLDER = /^([-–—?]+|n\/?a|t\.?b\.?[acd]\.?|to be (announced|determined|decided))$/i;
const UNFINISHED_STATUS = /^(scheduled|upcoming|live|in progress|programado|en vivo)$/;
const CALLED_OFF_STATUS = /^(cancel|postpon|aplaz|pospu|rain)/;
const PLAYOFF_STAGE = /^(playoff|eliminatoria)/;

const removePlaceholder = text => (PLACEHOLDER.test(text.normalize('NFKC')) ? '' : text);

/** Returns the two team `names` in the order in which the line has them, and whether that order `isAwayFirst`. */
function extractTeams({ matchup, home, away }, columns, teamsByKey) {
  if (!matchup) {
    const isAwayFirst = columns.away < columns.home;
    return { names: isAwayFirst ? [away, home] : [home, away], isAwayFirst };
  }
  const readings = [...matchup.matchAll(MATCHUP_SEPARATOR)].map(match => ({
    names: [matchup.slice(0, match.index), matchup.slice(match.index + match[0].length)],
    isAwayFirst: /^(@|at)$/i.test(match[1]),
  }));
  // A team's own name may contain a separator, so known names decide.
  const knownReading = readings.find(({ names }) => names.every(name => teamsByKey.has(getNameKey(name))));
  return knownReading ?? readings[0] ?? { names: [matchup, ''], isAwayFirst: false };
}

/** Returns the home and away score. A combined score such as "21-18" follows the order of the team names. */
function extractScores({ score, homeScore, awayScore, status }, isAwayFirst) {
  if (UNFINISHED_STATUS.test(fold(status))) return ['', ''];
  if (homeScore || awayScore) return [homeScore, awayScore];
  const scores = score.match(/^(\d+) ?[-–:] ?(\d+)$/)?.slice(1) ?? [score, ''];
  return isAwayFirst ? scores.reverse() : scores;
}

/** Returns the text of each field of one line, with combined cells split into their fields. */
export function extractFields(cells, columns, teamsByKey) {
  const fields = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, (cells[columns[field]] ?? '').slice(0, MAX_CELL_LENGTH)]),
  );
  const [date, timeInDate] = splitDateTime(fields.date);
  const time = columns.time == null ? timeInDate : splitDateTime(fields.time)[1] || fields.time;
  const { names, isAwayFirst } = extractTeams(fields, columns, teamsByKey);
  const [home, away] = isAwayFirst ? names.reverse() : names;
  const [homeScore, awayScore] = extractScores(fields, isAwayFirst).map(removePlaceholder);
  return { ...fields, date, time, home, away, homeScore, awayScore, venue: removePlaceholder(fields.venue) };
}

/** Returns why a line holds no game to import, or null if it holds one. */
export function findSkipReason({ date, time, home, away, status, stage }, teamsByKey) {
  const isBye = name => /^(bye|descanso)$/.test(fold(name)) && !teamsByKey.has(getNameKey(name));
  if (isBye(home) || isBye(away)) return 'bye';
  const isNote = !date && !time && !(home && away);
  if (isNote || (!home && !away)) return 'noTeams';
  if (CALLED_OFF_STATUS.test(fold(status))) return 'calledOff';
  return PLAYOFF_STAGE.test(fold(stage)) ? 'playoff' : null;
}
