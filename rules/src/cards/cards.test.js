import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLine, createLines } from '../../../test/support/playerLines.js';
import { BUILT_IN_SPORTS } from '../sports/index.js';
import { buildHistograms, sumLines, summarizeSport } from '../stats/index.js';
import { getLevel, summarizeCard } from './index.js';

const SEEDED = { seed: 6 };
const summarizeLines = lines => summarizeCard({ lines, counts: {} });
const listTagCodes = lines => summarizeLines(lines).tags.map(tag => tag.code);

test('xp always lies within the range of its level', () => {
  const property = fc.property(fc.nat(50_000), xp => {
    const { minXp, nextXp } = getLevel(xp);
    return minXp <= xp && xp < nextXp;
  });
  fc.assert(property, SEEDED);
});

test('a loss with a fair-play rating earns as much xp as a win without one', () => {
  const fairLoss = summarizeLines([createLine({ sportsmanship: 4 })]);
  const unfairWin = summarizeLines([createLine({ result: 'win', sportsmanship: 2 })]);
  assert.deepEqual([fairLoss.xp, unfairWin.xp], [30, 30]);
});

test('a missed game earns no xp', () => {
  assert.equal(summarizeLines([createLine({ result: null, teamResult: 'win' })]).xp, 0);
});

test('a stat tag requires three games', () => {
  const fields = { countedValues: { threes: 2 } };
  assert.deepEqual(listTagCodes(createLines(2, fields)), []);
  assert.deepEqual(listTagCodes(createLines(3, fields)), ['sharpshooter', 'reliable']);
});

test('the winning-streak tag ends with a loss', () => {
  const wins = createLines(3, { result: 'win' });
  assert.ok(listTagCodes(wins).includes('onFire'));
  assert.ok(!listTagCodes([...wins, createLine()]).includes('onFire'));
});

test('a rank read from a histogram is 1 plus the number of players with a higher average', () => {
  const [basketball] = BUILT_IN_SPORTS;
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 }), averages => {
    const linesByPlayer = averages.map(points => createLines(3, { countedValues: { points } }));
    const histograms = buildHistograms(basketball, linesByPlayer.map(sumLines));
    const expected = 1 + averages.filter(average => average > averages[0]).length;
    assert.equal(summarizeSport(basketball, linesByPlayer[0], histograms).metrics[0].rank, expected);
  });
  fc.assert(property, SEEDED);
});
