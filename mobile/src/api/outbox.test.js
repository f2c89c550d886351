import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import range from 'lodash/range';
import { createLocks } from '../utils/createLocks';
import { createOutbox } from './outbox';
import { createOutboxShelf } from './outboxShelf';

const NETWORK_ERROR = { status: 0 };
const MINUTE_MS = 60_000;

/** Simulates a device and an idempotent server. `getFault(data)` decides what happens to each request. */
function createSimulation(getFault = () => 'none') {
  const storedValues = new Map();
  const appliedKeys = new Set();
  const storage = {
    getItem: async key => storedValues.get(key),
    setItem: async (key, value) => storedValues.set(key, value),
  };
  const simulation = { appliedValues: [], entries: [], isOffline: false, nowMs: 0, onCrash: null };

  async function transmit({ data, headers }) {
    const fault = getFault(data);
    if (fault === 'refuse') throw { status: 409, message: 'Team is full' };
    if (fault === 'expireSession') throw { status: 401 };
    if (fault === 'dropRequest') throw NETWORK_ERROR;
    if (!appliedKeys.has(headers['Idempotency-Key'])) simulation.appliedValues.push(data.value);
    appliedKeys.add(headers['Idempotency-Key']);
    if (fault === 'dropResponse') throw NETWORK_ERROR;
    if (fault !== 'crash') return data;
    // A killed process never runs the code after its request.
    simulation.onCrash();
    return new Promise(() => {});
  }

  simulation.restart = () => {
    const withLock = createLocks();
    simulation.outbox = createOutbox({
      shelf: createOutboxShelf({ storage, withLock, userId: 'user-1' }),
      withLock,
      transmit,
      isOffline: () => simulation.isOffline,
      now: () => simulation.nowMs,
      onEntries: entries => Object.assign(simulation, { entries }),
      onOutcome: () => {},
    });
  };

  simulation.submit = (value, options) =>
    simulation.outbox.submit({ method: 'POST', url: '/values', record: 'a', data: { value }, ...options });

  simulation.reconnect = () => {
    simulation.isOffline = false;
    return simulation.outbox.drain();
  };

  simulation.restart();
  return simulation;
}

const createOfflineSimulation = getFault => Object.assign(createSimulation(getFault), { isOffline: true });

test('1,000 writes are applied once and in order, through drops, lost responses and restarts', async () => {
  const fault = fc.constantFrom('none', 'none', 'none', 'dropRequest', 'dropResponse', 'expireSession', 'crash');
  const faultSequence = fc.array(fault, { minLength: 3000, maxLength: 3000 });

  const property = fc.asyncProperty(faultSequence, async faults => {
    let remainingFaults = [...faults];
    const simulation = createSimulation(() => remainingFaults.pop() ?? 'none');
    for (const value of range(1000)) {
      const crash = new Promise(resolve => (simulation.onCrash = resolve)).then(simulation.restart);
      await Promise.race([simulation.submit(value, { record: `record-${value % 7}` }), crash]);
    }
    remainingFaults = [];
    await simulation.reconnect();

    expect(simulation.appliedValues).toEqual(range(1000));
    expect(simulation.entries).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 3, endOnFailure: true });
});

test('a refused write holds back only later writes to the same record', async () => {
  const simulation = createOfflineSimulation(({ value }) => (value === 1 ? 'refuse' : 'none'));
  await simulation.submit(1);
  await simulation.submit(2);
  await simulation.submit(3, { record: 'b' });
  await simulation.reconnect();
  expect(simulation.appliedValues).toEqual([3]);
  expect(simulation.entries.map(entry => entry.state)).toEqual(['refused', 'waiting']);
});

test('discarding a refused write releases the writes behind it', async () => {
  const simulation = createOfflineSimulation(({ value }) => (value === 1 ? 'refuse' : 'none'));
  await simulation.submit(1);
  await simulation.submit(2);
  await simulation.reconnect();
  await simulation.outbox.discard(simulation.entries[0].key);
  expect(simulation.appliedValues).toEqual([2]);
});

test('a perishable write is sent without confirmation after 15 minutes', async () => {
  const simulation = createOfflineSimulation();
  await simulation.submit(1, { perishable: true });
  simulation.nowMs = 15 * MINUTE_MS;
  await simulation.reconnect();
  expect(simulation.appliedValues).toEqual([1]);
});

test('a perishable write needs confirmation after 16 minutes', async () => {
  const simulation = createOfflineSimulation();
  await simulation.submit(1, { perishable: true });
  simulation.nowMs = 16 * MINUTE_MS;
  await simulation.reconnect();
  expect(simulation.appliedValues).toEqual([]);
  await simulation.outbox.sendAgain(simulation.entries[0].key);
  expect(simulation.appliedValues).toEqual([1]);
});

test('a write replaces the waiting write before it that has the same name', async () => {
  const simulation = createOfflineSimulation();
  await simulation.submit(1, { replaces: 'runningScore' });
  await simulation.submit(2, { replaces: 'runningScore' });
  await simulation.reconnect();
  expect(simulation.appliedValues).toEqual([2]);
});
