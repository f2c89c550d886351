import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { inferDateOrder, parseDate } from './parseDate.js';
import { parseSchedule } from './parseSchedule.js';
import { parseTime } from './parseTime.js';

const SEASON = { isKnown: true, firstDate: '2027-02-01', lastDate: '2027-04-30' };
const HEADER = ['Date', 'Time', 'Home', 'Away'];
const SEVEN_PM = new Date('2027-02-17T00:00:00Z');

function parseRows(cellRows, choices = {}) {
  const teams = ['Net Gains', 'Air Ballers', 'Men at Work'].map(name => ({ id: name, name, divisionId: 'd' }));
  const rows = cellRows.map((cells, index) => ({ line: index + 1, cells }));
  return parseSchedule(rows, choices, {
    league: SEASON,
    teams,
    venueNames: [],
    timezone: 'America/New_York',
    today: '2027-01-01',
  });
}

test('every common spelling of a date gives the same day', () => {
  const spellings = [
    '2027-02-16',
    '2/16/2027',
    '02/16/27',
    '2/16',
    '16-Feb-27',
    '16-Feb',
    'Tuesday, February 16th, 2027',
    '20270216',
    '46434',
  ];
  for (const text of spellings) assert.equal(parseDate(text, 'monthFirst', SEASON), '2027-02-16', text);
});

test('a date without a year takes it from a season that spans New Year', () => {
  const season = { firstDate: '2026-11-15', lastDate: '2027-02-15' };
  assert.deepEqual(
    ['12/20', '1/20'].map(text => parseDate(text, 'monthFirst', season)),
    ['2026-12-20', '2027-01-20'],
  );
});

test('one day above 12 settles the date order', () => {
  assert.equal(inferDateOrder(['02/03/2027', '16/03/2027'], SEASON), 'dayFirst');
});

test('the playing dates settle the date order', () => {
  assert.equal(inferDateOrder(['09/02/2027'], SEASON), 'dayFirst');
});

test('the date order stays open if both readings are in season', () => {
  assert.equal(inferDateOrder(['02/03/2027'], SEASON), null);
});

test('every common spelling of a time gives the same minute', () => {
  for (const text of [
    '19:00',
    '19:00:00',
    '19.00',
    '1900',
    '7:00 PM',
    '7pm',
    '7 p.m.',
    '07:00:00 PM',
    '0.7916666667',
  ]) {
    assert.equal(parseTime(text, 'am'), '19:00', text);
  }
});

test('a time without AM or PM is a problem', () => {
  const [line] = parseRows([HEADER, ['2/16', '7:00', 'Net Gains', 'Air Ballers']]).lines;
  assert.equal(line.problems[0].key, 'rules.imports.problems.ambiguousTime');
});

test('the meridiem choice resolves a time without AM or PM', () => {
  const [line] = parseRows([HEADER, ['2/16', '7:00', 'Net Gains', 'Air Ballers']], { meridiem: 'pm' }).lines;
  assert.deepEqual(line.startsAt, SEVEN_PM);
});

test('one column can hold both the date and the time', () => {
  for (const text of ['2/16/2027 7:00 PM', '2027-02-16T19:00', '2027-02-17T00:00:00Z', '2027-02-16T16:00:00-08:00']) {
    const [line] = parseRows([
      ['When', 'Home', 'Away'],
      [text, 'Net Gains', 'Air Ballers'],
    ]).lines;
    assert.deepEqual(line.startsAt, SEVEN_PM, text);
  }
});

test('a matchup with "at" names the home team last, even if a name contains "at"', () => {
  const [line] = parseRows([
    ['Date', 'Time', 'Matchup'],
    ['2/16', '7 pm', 'Men at Work at Net Gains'],
  ]).lines;
  assert.deepEqual([line.homeTeamId, line.awayTeamId], ['Net Gains', 'Men at Work']);
});

test('a line is either a problem or has a valid start, whatever its date and time cells hold', () => {
  const cellArbitrary = fc.oneof(
    fc.string(),
    fc.stringMatching(/^[0-9/:. apmZT+-]{0,12}$/),
    fc.constantFrom('2/16', '7 pm', '19:00:00+99:99'),
  );
  const property = fc.property(cellArbitrary, cellArbitrary, (date, time) => {
    const [line] = parseRows([HEADER, [date, time, 'Net Gains', 'Air Ballers']]).lines;
    return line.outcome === 'problem' || line.startsAt.getTime() > -Infinity;
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a combined score follows the order of the team columns', () => {
  const [{ result }] = parseRows([
    ['Date', 'Time', 'Visitor', 'Home', 'Score'],
    ['2/16', '7 pm', 'Air Ballers', 'Net Gains', '18-21'],
  ]).lines;
  assert.deepEqual([result.homeScore, result.awayScore], [21, 18]);
});

test('the zeros of a game whose status is scheduled are not a result', () => {
  const [line] = parseRows([
    [...HEADER, 'Score', 'Status'],
    ['2/16', '7 pm', 'Net Gains', 'Air Ballers', '0-0', 'Scheduled'],
  ]).lines;
  assert.deepEqual([line.outcome, line.result], ['new', null]);
});

test('a placeholder is not a venue', () => {
  for (const text of ['T.B.D.', 'n/a', '-', 'To be announced']) {
    assert.equal(
      parseRows([
        [...HEADER, 'Venue'],
        ['2/16', '7 pm', 'Net Gains', 'Air Ballers', text],
      ]).lines[0].venue,
      '',
      text,
    );
  }
});
