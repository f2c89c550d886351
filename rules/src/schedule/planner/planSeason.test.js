import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { generateInstance } from '../../../../bench/planner/generateInstance.js';
import { scoreSchedule } from '../../../../bench/planner/scoreSchedule.js';
import { DAY_MS, MINUTE_MS } from '../../time/index.js';
import { planSeason } from './planSeason.js';

// The evening before the clocks go back in New York.
const FIRST_START = Date.parse('2027-11-06T19:00:00-04:00');

const createSlot = (offsetMinutes, minutes = 60, venue = 'Court 1') => ({
  venue,
  minutes,
  startsAt: new Date(FIRST_START + offsetMinutes * MINUTE_MS).toISOString(),
});
const createDailySlots = dayCount => range(dayCount).map(index => createSlot((index * DAY_MS) / MINUTE_MS));

function createInstance(teamCount, unnamedSlots, divisionFields, fixed) {
  const teams = range(teamCount).map(index => `t${index}`);
  const slots = unnamedSlots.map((slot, index) => ({ ...slot, id: `s${index}` }));
  return {
    timezone: 'America/New_York',
    slots,
    divisions: [{ id: 'd', teams, slots: slots.map(slot => slot.id), ...divisionFields }],
    teams: teams.map(id => ({ id, unavailable: [] })),
    linked: [],
    fixed,
  };
}

const listHomeCounts = games => uniq(Object.values(countBy(games, 'home'))).sort();

for (const profile of ['small', 'college', 'tight']) {
  test(`every game of a ${profile} campus is placed without a hard fault`, () => {
    const { instance } = generateInstance(profile, 7);
    const { faults, unplaced } = scoreSchedule(instance, planSeason(instance, { effort: 'quick' }));
    assert.deepEqual({ faults, unplaced }, { faults: [], unplaced: 0 });
  });
}

test('the cost on a college campus stays near the best known, 24', () => {
  const { instance } = generateInstance('college', 1);
  const { cost } = scoreSchedule(instance, planSeason(instance));
  assert.ok(cost !== null && cost <= 32, `cost is ${cost}`);
});

test('the same seed and effort give the same schedule', () => {
  const { instance } = generateInstance('college', 3);
  const options = { seed: 9, effort: 'quick' };
  assert.deepEqual(planSeason(instance, options), planSeason(instance, options));
});

test('five teams get two home games each', () => {
  assert.deepEqual(listHomeCounts(planSeason(createInstance(5, createDailySlots(35))).games), [2]);
});

test('twelve teams get five or six home games each', () => {
  assert.deepEqual(
    listHomeCounts(planSeason(createInstance(12, createDailySlots(120)), { effort: 'quick' }).games),
    [5, 6],
  );
});

test('in a double round robin each team hosts each other team once', () => {
  const { games } = planSeason(createInstance(4, createDailySlots(60), { meetings: 2 }));
  assert.equal(uniq(games.map(({ home, away }) => home + away)).length, 12);
});

test('slots that overlap at one venue hold one game between them', () => {
  assert.equal(planSeason(createInstance(4, [createSlot(0), createSlot(30, 60, 'court1')])).games.length, 1);
});

test('slots that touch at one venue hold a game each', () => {
  assert.equal(planSeason(createInstance(4, [createSlot(0), createSlot(60)])).games.length, 2);
});

test('home games are balanced around a fixed game', () => {
  const fixed = [{ home: 't2', away: 't0', slot: 's0' }];
  const { games } = planSeason(createInstance(3, createDailySlots(21), {}, fixed));
  assert.deepEqual(countBy([...games, ...fixed], 'home'), { t0: 1, t1: 1, t2: 1 });
});

test('a division without slots has all of its games reported as unplaced', () => {
  const { games, unplaced } = planSeason(createInstance(3, []));
  assert.deepEqual([games.length, unplaced.length], [0, 3]);
});

test('an unknown slot id is rejected', () => {
  assert.throws(() => planSeason(createInstance(2, [], { slots: ['s9'] })), /Unknown slot id: s9/);
});

test('no team or venue is double-booked, whatever slots overlap, cross midnight or span a clock change', () => {
  const slotArbitrary = fc
    .tuple(fc.nat(60), fc.integer({ min: 20, max: 150 }), fc.constantFrom('Court 1', 'Court 2', 'TBD'))
    .map(([step, minutes, venue]) => createSlot(10 * step, minutes, venue));
  const property = fc.property(
    fc.integer({ min: 2, max: 7 }),
    fc.array(slotArbitrary, { maxLength: 25 }),
    (teamCount, slots) => {
      const instance = createInstance(teamCount, slots);
      const games = planSeason(instance, { effort: 'quick' }).games.map(({ home, away, slot: slotId }) => {
        const { startsAt, minutes, venue } = instance.slots.find(slot => slot.id === slotId);
        const resources = venue === 'TBD' ? [home, away] : [home, away, venue];
        return { resources, start: Date.parse(startsAt), end: Date.parse(startsAt) + minutes * MINUTE_MS };
      });
      const isClash = (a, b) =>
        a !== b && a.start < b.end && b.start < a.end && a.resources.some(name => b.resources.includes(name));
      return !games.some(a => games.some(b => isClash(a, b)));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 150 });
});
