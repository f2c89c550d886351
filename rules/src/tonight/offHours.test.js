import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBoard, markOffHours } from './index.js';

const ZONE = 'America/New_York';
const FRIDAY = 5;
const EVENTS = [
  { venue: 'Court 2', startsAt: '2027-01-08T17:00-05:00', endsAt: '2027-01-08T18:00-05:00' },
  { venue: 'Court 1', startsAt: '2027-01-08T20:00-05:00', endsAt: '2027-01-08T21:00-05:00' },
];

/** Returns the state of Court 1's empty cell at 17:00, given that venue's `fields`. */
function getEmptyCellState(fields) {
  const venue = { name: 'court 1', hours: [], closedDates: [], ...fields };
  return markOffHours(buildBoard(EVENTS, ZONE), [venue], ZONE).rows[0].cells[0].state;
}

test('an empty cell before its venue opens is off hours', () => {
  assert.equal(getEmptyCellState({ hours: [{ weekdays: [FRIDAY], fromTime: '18:00', toTime: '23:00' }] }), 'offHours');
});

test('an empty cell is free when its venue opens within that hour', () => {
  assert.equal(getEmptyCellState({ hours: [{ weekdays: [FRIDAY], fromTime: '17:30', toTime: '23:00' }] }), 'free');
});

test('an empty cell on a closed date is off hours', () => {
  assert.equal(getEmptyCellState({ closedDates: [{ firstDate: '2027-01-08' }] }), 'offHours');
});

test('an empty cell of a venue without hours is free', () => {
  assert.equal(getEmptyCellState({}), 'free');
});
