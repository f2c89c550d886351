import maxBy from 'lodash/maxBy.js';
import pickBy from 'lodash/pickBy.js';
import size from 'lodash/size.js';
import { fold } from '../text/index.js';

/** Header names by field, without case, accents or punctuation. Earlier names win. */
const HEADER_NAMES = {
  date: 'date gamedate matchdate startdate datetime dateandtime startsat fecha when day dia',
  time: 'time starttime gametime start starts tipoff kickoff hora',
  home: 'home hometeam team1 teama host local equipolocal',
  away: 'away awayteam team2 teamb visitor visitors visitingteam guest opponent visitante equipovisitante',
  matchup: 'matchup teams fixture partido match game',
  venue: 'venue location court field facility site gym place where sede lugar cancha',
  homeScore: 'homescore homepoints homepts homegoals team1score score1 puntoslocal',
  awayScore: 'awayscore awaypoints awaypts awaygoals visitorscore team2score score2 puntosvisitante',
  score: 'score finalscore result final ft resultado marcador',
  status: 'status estado',
  forfeitedBy: 'forfeitedby forfeit nosepresento',
  stage: 'stage fase',
};

export const IMPORT_FIELDS = Object.keys(HEADER_NAMES);

const HEADER_SEARCH_ROWS = 20;
const MIN_HEADER_FIELDS = 2;

const normalizeHeader = cell => fold(cell).replace(/\([^()]*\)|[^a-z0-9]/g, '');

/** Returns the column index of each field that `cells` names. */
export function guessColumns(cells) {
  const headers = cells.map(normalizeHeader);
  const columns = {};
  for (const [field, names] of Object.entries(HEADER_NAMES)) {
    const name = names.split(' ').find(candidate => headers.includes(candidate));
    if (name) columns[field] = headers.indexOf(name);
  }
  if ('home' in columns && 'away' in columns) {
    delete columns.matchup;
    // As in "Home, Score, Away, Score".
    if (headers[columns.home + 1] === 'score' && headers[columns.away + 1] === 'score') {
      Object.assign(columns, { homeScore: columns.home + 1, awayScore: columns.away + 1, score: undefined });
    }
  }
  return pickBy(columns, index => index !== undefined);
}

/** Returns the row near the top that names the most fields, or null if the file has no header. */
export function findHeaderRow(rows) {
  const countFields = row => size(guessColumns(row.cells));
  const header = maxBy(rows.slice(0, HEADER_SEARCH_ROWS), countFields);
  return countFields(header) >= MIN_HEADER_FIELDS ? header : null;
}

/** Lists the fields without which no line can be read. */
export function listMissingFields(columns) {
  const requiredFields = columns.matchup == null ? ['date', 'home', 'away'] : ['date'];
  return requiredFields.filter(field => columns[field] == null);
}
