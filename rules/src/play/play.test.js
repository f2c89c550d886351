import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectGreeting } from './index.js';

const TIMEZONE = 'America/New_York';
const LOCAL_MORNING = new Date('2026-10-06T13:00:00Z');

test('a 9 pm game makes it game day although it starts on the next UTC date', () => {
  assert.equal(selectGreeting({ startsAt: '2026-10-07T01:00:00Z' }, LOCAL_MORNING, TIMEZONE), 'gameDay');
});

test('with no game the greeting follows the local hour', () => {
  assert.equal(selectGreeting(undefined, LOCAL_MORNING, TIMEZONE), 'morning');
});
