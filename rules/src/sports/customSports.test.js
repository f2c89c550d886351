import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assignStatKeys, createUniqueKey } from './index.js';

test('any stat names get distinct alphanumeric keys', () => {
  const property = fc.property(fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 8 }), names => {
    const keys = assignStatKeys(names.map(name => ({ name }))).map(stat => stat.key);
    assert.equal(new Set(keys.filter(key => /^[a-z0-9]+$/i.test(key))).size, names.length);
  });
  fc.assert(property, { seed: 9, numRuns: 100 });
});

test('a key is never a property that every object inherits', () => {
  assert.equal(createUniqueKey('Constructor', []), 'constructor2');
});

test('a renamed stat keeps its key', () => {
  const [stat] = assignStatKeys([{ key: 'goals', name: 'Scores' }], [{ key: 'goals', name: 'Goals' }]);
  assert.equal(stat.key, 'goals');
});
