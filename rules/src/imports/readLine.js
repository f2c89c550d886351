import { tidyVenue } from '../games/index.js';
import { atLocal } from '../time/index.js';
import { phrase } from '../validation/index.js';
import { getNameKey } from './matchTeam.js';
import { needsMeridiem, parseTime } from './parseTime.js';

const MAX_VENUE_LENGTH = 80;
const UTC_OFFSET = /^(\d\d:\d\d)(?::[\d.]+)? ?(Z|UTC|[+-](?:0\d|1[0-4]):?[0-5]\d)$/;
const BOTH_TEAMS = /^(both|ambos)$/;

export const createProblem = (name, values) => phrase(`imports.problems.${name}`, values);

function readTeam(fields, field, { teamsByKey, suggestName }) {
  const text = fields[field];
  const team = teamsByKey.get(getNameKey(text));
  if (!text) return { problem: createProblem('noTeam') };
  if (!team) return { problem: { ...createProblem('unknownTeam', { text }), field, suggestion: suggestName(text) } };
  return { team };
}

function readDate(text, { dateOrder, parseDateAs }) {
  if (!text) return { problem: createProblem('noDate') };
  if (!dateOrder && parseDateAs(text, 'monthFirst') !== parseDateAs(text, 'dayFirst'))
    return { problem: createProblem('ambiguousDate', { text }) };
  const date = parseDateAs(text, dateOrder ?? 'monthFirst');
  return date ? { date } : { problem: createProblem('invalidDate', { text }) };
}

function readTime(text, { meridiem }) {
  if (/^(|tb[ad])$/i.test(text)) return { problem: createProblem('noTime') };
  // "18:00-19:00" is a range, so an offset is believed only after seconds or as UTC.
  const [, utcClock, offset] = (/^\d\d:\d\d(:| ?[ZU])/.test(text) && text.match(UTC_OFFSET)) || [];
  if (!meridiem && needsMeridiem(text)) return { problem: createProblem('ambiguousTime', { text }) };
  const clock = offset ? parseTime(utcClock, 'am') : parseTime(text, meridiem);
  return clock
    ? { clock, offset: offset?.replace('UTC', 'Z') ?? '' }
    : { problem: createProblem('invalidTime', { text }) };
}

function readResult({ homeScore, awayScore, forfeitedBy, home, away }) {
  if (forfeitedBy) {
    const key = getNameKey(forfeitedBy);
    const sides = {
      home: [getNameKey(home), 'home'].includes(key),
      away: [getNameKey(away), 'away'].includes(key),
      both: BOTH_TEAMS.test(key),
    };
    const side = Object.keys(sides).find(name => sides[name]);
    return side
      ? { result: { status: 'forfeit', forfeitedBy: side, homeScore: null, awayScore: null } }
      : { problem: createProblem('invalidForfeit', { text: forfeitedBy }) };
  }
  const invalidScore = [homeScore, awayScore].find(score => score && !/^\d{1,3}([.,]0{1,2})?$/.test(score));
  if (invalidScore) return { problem: createProblem('invalidScore', { text: invalidScore }) };
  if (!homeScore && !awayScore) return { result: null };
  if (!homeScore || !awayScore) return { problem: createProblem('halfScore') };
  return {
    result: {
      status: 'final',
      forfeitedBy: null,
      homeScore: parseInt(homeScore, 10),
      awayScore: parseInt(awayScore, 10),
    },
  };
}

function findPairProblem(home, away) {
  if (!home || !away) return null;
  if (home === away) return createProblem('sameTeam');
  return home.divisionId === away.divisionId ? null : createProblem('differentDivisions');
}

/** Converts the fields of one line to a game, with a list of `problems`. A part that has a problem is left null. */
export function readLine(fields, reader) {
  const [home, away] = ['home', 'away'].map(field => readTeam(fields, field, reader));
  const [date, time, outcome] = [readDate(fields.date, reader), readTime(fields.time, reader), readResult(fields)];
  const problems = [
    ...[date, time, home, away, outcome].map(part => part.problem),
    findPairProblem(home.team, away.team),
    fields.venue.length > MAX_VENUE_LENGTH && createProblem('longVenue', { max: MAX_VENUE_LENGTH }),
  ];
  return {
    problems: problems.filter(Boolean),
    divisionId: home.team?.divisionId ?? null,
    homeTeamId: home.team?.id ?? null,
    awayTeamId: away.team?.id ?? null,
    date: date.date ?? null,
    time: time.clock ?? null,
    startsAt: date.date && time.clock ? atLocal(date.date, time.clock + time.offset, reader.timezone) : null,
    venue: tidyVenue(fields.venue),
    result: outcome.result ?? null,
  };
}
