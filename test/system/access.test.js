import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { loadRouteExamples } from '../routeExamples/index.js';
import { createExampleFixture, getRouteKey, sendExampleRequest } from '../support/exampleRequests.js';
import { serverForTests } from '../support/serverForTests.js';

const DENIED_STATUSES = [401, 403, 404];

const server = await serverForTests();
const selectedFeatures = process.env.ROUTES?.split(',');
const examples = await loadRouteExamples(selectedFeatures);

async function createOutsiders(campus) {
  const [student, scorekeeper, otherLeague, otherCampus] = await Promise.all([
    campus.student(),
    campus.student(),
    campus.league(),
    server.campus(),
  ]);
  await server.db
    .insertInto('scorekeepers')
    .values({ schoolId: campus.school.id, userId: scorekeeper.id, leagueId: otherLeague.id })
    .execute();
  return { stranger: server.stranger, student, scorekeeper, otherAdmin: otherCampus.admin };
}

/** Returns the fixture's values that a response to `role` must not contain. */
function listPrivateValues(role, { league, home, away, game }) {
  const players = [...home.players, ...away.players];
  const teamOnlyValues = [away.inviteCode, ...players.map(player => player.email)];
  const schoolOnlyValues = [league, home, away, game, ...players].map(record => record.id);
  return ['student', 'scorekeeper'].includes(role) ? teamOnlyValues : [...teamOnlyValues, ...schoolOnlyValues];
}

function assertNoLeak(role, fixture, response) {
  const responseText = JSON.stringify(response.body);
  const leakedValues = listPrivateValues(role, fixture).filter(value => responseText.includes(value));
  assert.deepEqual(leakedValues, [], `The response to ${role} contains private values`);
}

test('every route has exactly one example', { skip: Boolean(selectedFeatures) }, () => {
  assert.deepEqual(Object.keys(examples).sort(), server.parts.features.routes.map(getRouteKey).sort());
});

describe('each route admits its sender and only the listed outsiders', { concurrency: 3 }, () => {
  for (const [routeKey, { allowed, createRequest, expectedStatus }] of Object.entries(examples)) {
    test(routeKey, async () => {
      const campus = await server.campus();
      const fixture = await createExampleFixture(campus, server);
      const outsiders = await createOutsiders(campus);
      const request = await createRequest(fixture);
      const sendAs = role => sendExampleRequest(routeKey, { ...request, sender: outsiders[role] });

      for (const role of Object.keys(outsiders).filter(outsider => !allowed.includes(outsider))) {
        const { status } = await sendAs(role);
        assert.ok(DENIED_STATUSES.includes(status), `${role} is not listed in allowed, but got status ${status}`);
      }

      const { status, body } = await sendExampleRequest(routeKey, request);
      const isExpected = expectedStatus ? status === expectedStatus : status < 400;
      assert.ok(isExpected, `The sender got status ${status}: ${body.message}`);

      for (const role of allowed) {
        const response = await sendAs(role);
        assert.ok(response.status < 500, `${role} got status ${response.status}`);
        assert.ok(
          !['errors.noSession', 'errors.notAllowed'].includes(response.body.code),
          `${role} is listed in allowed, but got ${response.body.code}`,
        );
        // Under /auth and /calendar the request itself holds a credential, so the response is for its owner.
        if (!/ \/(auth|calendar)\//.test(routeKey)) assertNoLeak(role, fixture, response);
      }
    });
  }
});
