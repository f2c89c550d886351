import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import set from 'lodash/set.js';
import { loadRouteExamples } from '../routeExamples/index.js';
import { createExampleFixture, getRouteKey, sendExampleRequest } from '../support/exampleRequests.js';
import { serverForTests } from '../support/serverForTests.js';

const SEED = Number(process.env.SEED ?? 1);
const VALUES_PER_FIELD = Number(process.env.VALUES_PER_FIELD ?? 4);
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const TRANSLATION_KEY_OR_PLACEHOLDER = /(^|: )\w+(\.\w+)+$|\{\{/;

const BAD_STRINGS = ['', ' ', '\u0000', '%', "'; --", '__proto__', 'constructor', '😀', 'x'.repeat(3000), UNKNOWN_ID];
const BAD_DATES = ['2027-02-30', '0000-01-01', '9999-12-31', '9999-12-31T23:59:59Z', '25:61'];
const BAD_NUMBERS = [0, -1, 1.5, 2 ** 31, 1e308];
const BAD_STRUCTURES = [undefined, null, true, [], [null], [[]], [UNKNOWN_ID, UNKNOWN_ID], {}, { toString: 1 }];
const badValue = fc.constantFrom(...BAD_STRINGS, ...BAD_DATES, ...BAD_NUMBERS, ...BAD_STRUCTURES);
const badUrlValue = fc.constantFrom(...BAD_STRINGS, ...BAD_DATES, ...BAD_NUMBERS);

const server = await serverForTests();
const examples = await loadRouteExamples(process.env.ROUTES?.split(','));

/** Lists the path of every value nested in `value`, taking only the first element of each array. */
function listNestedPaths(value, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Array.isArray(value) ? ['0'] : Object.keys(value);
  return keys.flatMap(key => [[...parentPath, key], ...listNestedPaths(value[key], [...parentPath, key])]);
}

/** Lists every input of a route: what the example sends, and the schema fields that it omits. */
function listInputPaths(route, input) {
  return ['params', 'query', 'body'].flatMap(part => {
    const omittedFields = Object.keys(route[part]?.fields ?? {}).filter(name => input[part]?.[name] === undefined);
    return [...listNestedPaths(input[part], [part]), ...omittedFields.map(name => [part, name])];
  });
}

function generateMutations(route, routeIndex, input) {
  const paths = [...(route.body ? [['body']] : []), ...listInputPaths(route, input)];
  return paths.flatMap((path, pathIndex) => {
    const seed = SEED * 1_000_000 + routeIndex * 1000 + pathIndex;
    const arbitrary = path[0] === 'body' ? badValue : badUrlValue;
    return fc.sample(arbitrary, { seed, numRuns: VALUES_PER_FIELD, unbiased: true }).map(value => ({ path, value }));
  });
}

describe('bad input never causes a 5xx, and each 4xx has a readable message', { concurrency: 3 }, () => {
  for (const [routeIndex, route] of server.parts.features.routes.entries()) {
    const routeKey = getRouteKey(route);
    const takesInput = route.body || route.query || route.url.includes(':');
    if (!examples[routeKey] || !takesInput) continue;

    test(routeKey, async () => {
      const fixture = await createExampleFixture(await server.campus(), server);
      const { sender, ...input } = await examples[routeKey].createRequest(fixture);

      for (const { path, value } of generateMutations(route, routeIndex, input)) {
        const badRequest = set(structuredClone(input), path, value);
        const { status, body } = await sendExampleRequest(routeKey, { ...badRequest, sender });
        const description = `${path.join('.')}=${JSON.stringify(value)?.slice(0, 50)} gave ${status}: ${body.message}`;
        assert.ok(status < 500, description);
        if (status >= 400) assert.doesNotMatch(body.message, TRANSLATION_KEY_OR_PLACEHOLDER, description);
      }
    });
  }
});
