import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EXPERIENCE_LEVELS, WEEKDAYS, formTeams } from './index.js';

const SEED = 20_270_108;

const addIds = items => items.map((item, id) => ({ ...item, id }));
const agentRecords = fc.record({
  nights: fc.subarray(WEEKDAYS, { minLength: 1 }),
  experience: fc.constantFrom(...EXPERIENCE_LEVELS),
});
const divisionRecords = fc.record({ nights: fc.subarray(WEEKDAYS), vacancyCount: fc.integer({ min: 0, max: 4 }) });
const inputs = fc.record({
  agents: fc.array(agentRecords, { maxLength: 60, size: 'max' }).map(addIds),
  divisions: fc.array(divisionRecords, { minLength: 1, maxLength: 3 }).map(addIds),
  minRoster: fc.integer({ min: 1, max: 5 }),
  teamSize: fc.integer({ min: 5, max: 7 }),
  maxRoster: fc.integer({ min: 7, max: 10 }),
});

const checkProperty = assertResult =>
  fc.assert(
    fc.property(inputs, input => assertResult(formTeams(input), input)),
    { seed: SEED },
  );

const createAgents = (count, nights) => Array.from({ length: count }, () => ({ nights, experience: 'casual' }));

function getTeamSizes(agents) {
  const divisions = [{ id: 0, nights: [], vacancyCount: 8 }];
  const { teams } = formTeams({ agents, divisions, minRoster: 5, teamSize: 7, maxRoster: 8 });
  return teams.map(team => team.players.length);
}

test('every agent is on exactly one team or unassigned', () => {
  checkProperty(({ teams, unassigned }, { agents }) => {
    const resultAgents = [...teams.flatMap(team => team.players), ...unassigned];
    assert.deepEqual(
      resultAgents.sort((a, b) => a.id - b.id),
      agents,
    );
  });
});

test('every team is within the roster limits', () => {
  checkProperty(({ teams }, { minRoster, maxRoster }) =>
    teams.every(({ players }) => players.length >= minRoster && players.length <= maxRoster),
  );
});

test('every team has a night that all its players listed', () => {
  checkProperty(({ teams }) =>
    teams.every(team => team.players.every(player => player.nights.includes(team.nights[0]))),
  );
});

test('no division gets more teams than its vacancyCount', () => {
  checkProperty(({ teams }, { divisions }) =>
    divisions.every(({ id, vacancyCount }) => teams.filter(team => team.divisionId === id).length <= vacancyCount),
  );
});

test('ten agents form two teams of five rather than one full team', () => {
  assert.deepEqual(getTeamSizes(createAgents(10, [1])), [5, 5]);
});

test('flexible agents are kept for the night that needs them', () => {
  const agents = [...createAgents(5, [1, 2]), ...createAgents(5, [1]), ...createAgents(3, [2])];
  assert.deepEqual(getTeamSizes(agents), [6, 7]);
});
