import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS } from '../time/index.js';
import { judgeScoreWrite } from './index.js';

const OPTIONS = { seed: 1 };
const timestampArbitrary = fc.nat(600).map(minutes => minutes * MINUTE_MS);
const timestampsArbitrary = fc.uniqueArray(timestampArbitrary, { minLength: 2 });

/** Judges `writes` in arrival order, all based on version 1, and returns the final game and each verdict. */
function receiveWrites(writes) {
  let game = { status: 'scheduled', scoreVersion: 1 };
  const verdicts = writes.map(write => {
    const verdict = judgeScoreWrite(game, { version: 1, ...write });
    const { status, device: scoreDevice, madeAt: scoreMadeAt } = write;
    if (verdict.wins) game = { status, scoreDevice, scoreMadeAt, scoreVersion: game.scoreVersion + 1 };
    return verdict;
  });
  return { game, verdicts };
}

const createConcurrentFinals = timestamps =>
  timestamps.map((madeAt, index) => ({ status: 'final', device: `device ${index}`, madeAt }));

test('the write made last wins in any arrival order', () => {
  const property = fc.property(timestampsArbitrary, timestamps => {
    assert.equal(receiveWrites(createConcurrentFinals(timestamps)).game.scoreMadeAt, Math.max(...timestamps));
  });
  fc.assert(property, OPTIONS);
});

test('every concurrent write after the first is flagged as a conflict', () => {
  const property = fc.property(timestampsArbitrary, timestamps => {
    const flags = receiveWrites(createConcurrentFinals(timestamps)).verdicts.map(verdict => verdict.conflict);
    assert.equal(flags.lastIndexOf(false), 0);
  });
  fc.assert(property, OPTIONS);
});

test("one device's queued writes all win without conflict, whatever their latency below the timeout", () => {
  const property = fc.property(fc.array(fc.nat(14_999), { minLength: 2 }), latencies => {
    const writes = latencies.map((latencyMs, index) => ({
      status: 'in_progress',
      device: 'phone',
      madeAt: index + latencyMs,
    }));
    for (const verdict of receiveWrites(writes).verdicts) assert.deepEqual(verdict, { wins: true, conflict: false });
  });
  fc.assert(property, OPTIONS);
});

test("a running score never wins against another device's final", () => {
  const property = fc.property(timestampArbitrary, timestampArbitrary, (finalMadeAt, runningMadeAt) => {
    const { game } = receiveWrites([
      { status: 'final', device: 'office', madeAt: finalMadeAt },
      { status: 'in_progress', device: 'phone', madeAt: runningMadeAt },
    ]);
    assert.equal(game.status, 'final');
  });
  fc.assert(property, OPTIONS);
});

test('a write based on the current version wins without conflict', () => {
  const property = fc.property(timestampsArbitrary, timestamps => {
    const writes = createConcurrentFinals(timestamps).map((write, index) => ({ ...write, version: index + 1 }));
    for (const verdict of receiveWrites(writes).verdicts) assert.deepEqual(verdict, { wins: true, conflict: false });
  });
  fc.assert(property, OPTIONS);
});
