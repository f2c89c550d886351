import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, addDays, atLocal, clockOf, dayOf, weekdayOf } from '@pinnie/rules/time';
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { outcome } from '../../../../test/support/client.js';
import {
  TEAM_NAMES,
  createDraftSettings,
  createLeagueWithTeams,
  getSeasonStart,
} from '../../../../test/support/scheduling.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';
import { generateDraft } from './generateDraft.js';

const server = await serverForTests();
const TIMEZONE = 'America/New_York';

async function createFixture({ teamCount = 5, leagueFields } = {}) {
  const campus = await server.campus();
  const { admin } = campus;
  const league = await createLeagueWithTeams(campus, TEAM_NAMES.slice(0, teamCount), leagueFields);
  const loadDraft = async () => (await admin.get('/schedule/draft')).draft;
  return {
    campus,
    league,
    firstDate: getSeasonStart(campus),
    loadDraft,
    listGames: async () => (await admin.get(`/games?divisionId=${league.divisionId}`)).items,
    sendEdit: ({ id, version }, edit) => admin.send('PATCH', `/schedule/drafts/${id}`, { version, ...edit }),
    sendPublish: ({ id, version }) => admin.send('POST', `/schedule/drafts/${id}/publish`, { version }),
    async createDraft(overrides) {
      const { id } = await admin.post('/schedule/drafts', createDraftSettings(campus, [league], overrides));
      await generateDraft(server.parts, { draftId: id });
      return loadDraft();
    },
  };
}

const createSingleNight = (date, fromTime, toTime) => ({ firstDate: date, lastDate: date, fromTime, toTime });

test('a draft creates no games until it is published', async () => {
  const { createDraft, listGames } = await createFixture();
  assert.equal((await createDraft()).games.length, 10);
  assert.deepEqual(await listGames(), []);
});

test('publishing activates the league and removes the draft', async () => {
  const { campus, league, createDraft, sendPublish, loadDraft } = await createFixture();
  assert.deepEqual((await sendPublish(await createDraft())).body, { gameCount: 10 });
  assert.equal((await campus.admin.get(`/leagues/${league.id}`)).status, 'active');
  assert.equal(await loadDraft(), null);
});

test('publishing sends each player one notice', async () => {
  const { league, createDraft, sendPublish } = await createFixture();
  await sendPublish(await createDraft());
  const { items } = await league.teams[0].captain.get('/me/inbox');
  assert.deepEqual(
    items.map(notice => notice.title),
    ['You have 4 new games'],
  );
});

test('a team below minRoster is left out', async () => {
  const { campus, league, createDraft } = await createFixture({ teamCount: 2, leagueFields: { minRoster: 2 } });
  const shortTeam = await campus.team(league);
  assert.equal((await createDraft()).games.length, 1);
  const { context } = await campus.admin.get('/schedule/draft');
  assert.equal(context.teams.find(team => team.id === shortTeam.id).exclusion, 'short');
});

test('a pair with a published game is not planned again', async () => {
  const { campus, league, createDraft } = await createFixture({ teamCount: 3 });
  await campus.game(league.teams[0], league.teams[1]);
  assert.equal((await createDraft()).games.length, 2);
});

test("a draft avoids another league's game that overlaps two of its slots", async () => {
  const { campus, firstDate, createDraft } = await createFixture({ teamCount: 2 });
  await campus.matchup({ game: { venue: 'court1', startsAt: atLocal(firstDate, '18:30', TIMEZONE) } });
  const { games } = await createDraft(createSingleNight(firstDate, '18:00', '21:00'));
  assert.equal(clockOf(games[0].startsAt, TIMEZONE), '20:00');
});

test("a draft avoids a shared player's game in another league", async () => {
  const { campus, league, firstDate, createDraft } = await createFixture({ teamCount: 2 });
  const otherLeague = await campus.league();
  const otherTeam = await campus.team(otherLeague, { players: league.teams[0].players });
  await campus.game(otherTeam, await campus.team(otherLeague), {
    venue: 'Field',
    startsAt: atLocal(firstDate, '18:00', TIMEZONE),
  });
  const { games } = await createDraft(createSingleNight(firstDate, '18:00', '20:00'));
  assert.equal(clockOf(games[0].startsAt, TIMEZONE), '19:00');
});

test('a draft avoids a fitness class at its venue', async () => {
  const { campus, firstDate, createDraft } = await createFixture({ teamCount: 2 });
  await campus.admin.post('/classes', {
    title: 'Zumba',
    capacity: 9,
    venue: 'Court 1',
    startsAt: atLocal(firstDate, '18:00', TIMEZONE),
  });
  const { games } = await createDraft(createSingleNight(firstDate, '18:00', '20:00'));
  assert.equal(clockOf(games[0].startsAt, TIMEZONE), '19:00');
});

test("a draft keeps to a venue's weekly hours", async () => {
  const { campus, createDraft } = await createFixture();
  await campus.admin.put('/venues', {
    name: 'Court 1',
    hours: [{ weekdays: [2], fromTime: '19:30', toTime: '21:30' }],
  });
  const times = (await createDraft()).games.map(
    ({ startsAt }) => `${weekdayOf(dayOf(startsAt, TIMEZONE))} ${clockOf(startsAt, TIMEZONE)}`,
  );
  assert.deepEqual(uniq(times).sort(), ['2 19:30', '2 20:30']);
});

test("a draft avoids a team's blocked time", async () => {
  const { league, firstDate, createDraft } = await createFixture({ teamCount: 2 });
  const [team] = league.teams;
  await team.captain.put(`/teams/${team.id}/blocked-times`, { items: [{ weekday: 0, toTime: '20:15' }] });
  const { games } = await createDraft(createSingleNight(firstDate, '18:00', '22:00'));
  assert.equal(clockOf(games[0].startsAt, TIMEZONE), '21:00');
});

test('the suggested later end date makes room for every unplaced game', async () => {
  const { firstDate, createDraft } = await createFixture();
  const settings = { lastDate: addDays(firstDate, 20), weekdays: [2], toTime: '20:00' };
  const { remedies } = await createDraft(settings);
  const laterEnd = remedies.find(remedy => remedy.kind === 'laterEnd');
  assert.equal(laterEnd.gainedCount, 4);
  const { games } = await createDraft({ ...settings, ...laterEnd.settings });
  assert.equal(games.filter(game => game.startsAt).length, 10);
});

test('a pinned game survives a new generation', async () => {
  const { firstDate, createDraft, sendEdit } = await createFixture();
  const draft = await createDraft();
  const placement = {
    startsAt: atLocal(addDays(firstDate, 6), '10:00', TIMEZONE).toISOString(),
    venue: 'Quad',
    isPinned: true,
  };
  await sendEdit(draft, { changes: [{ gameId: 1, ...placement }] });

  const { games } = await createDraft();
  assert.equal(games.length, 10);
  assert.deepEqual(
    games.filter(game => game.isPinned),
    [{ ...draft.games[0], ...placement }],
  );
});

test('a move into a clash is refused with its reason', async () => {
  const { createDraft, sendEdit } = await createFixture({ teamCount: 3 });
  const draft = await createDraft();
  const { status, body } = await sendEdit(draft, {
    changes: [{ gameId: 1, startsAt: draft.games[1].startsAt, venue: 'Court 2' }],
  });
  assert.equal(status, 409);
  assert.match(body.message, /plays on Court 1 then$/);
});

test('undo restores both games of a swap', async () => {
  const { createDraft, sendEdit, loadDraft } = await createFixture({ teamCount: 3 });
  const draft = await createDraft();
  const createMove = (game, target) => ({ gameId: game.id, ...pick(target, 'startsAt', 'venue') });
  const [first, second] = draft.games;
  const { body: swapped } = await sendEdit(draft, { changes: [createMove(first, second), createMove(second, first)] });
  assert.equal((await loadDraft()).games[0].startsAt, second.startsAt);

  await sendEdit(swapped, { isUndo: true });
  assert.deepEqual((await loadDraft()).games, draft.games);
});

test('publishing a version that has since been edited is refused', async () => {
  const { createDraft, sendEdit, sendPublish } = await createFixture({ teamCount: 2 });
  const draft = await createDraft();
  await sendEdit(draft, { changes: [{ gameId: 1, swapsSides: true }] });
  assert.equal((await sendPublish(draft)).body.code, 'schedule.staleVersion');
});

test('nothing is published if one slot was taken meanwhile', async () => {
  const { campus, createDraft, sendPublish, listGames } = await createFixture();
  const draft = await createDraft();
  await campus.matchup({ game: pick(draft.games[7], 'startsAt', 'venue') });

  const { status, body } = await sendPublish(draft);
  assert.equal(status, 409);
  assert.match(body.message, /1 game no longer works.*Court 1 has another game then/);
  assert.deepEqual(await listGames(), []);
});

test('nothing is published if a pair got a published game meanwhile', async () => {
  const { campus, league, createDraft, sendPublish } = await createFixture({ teamCount: 2 });
  const draft = await createDraft();
  await campus.game(league.teams[0], league.teams[1]);
  assert.match((await sendPublish(draft)).body.message, /These teams now have a published game/);
});

test('nothing is published if a team left meanwhile', async () => {
  const { league, createDraft, sendPublish } = await createFixture({ teamCount: 3 });
  const draft = await createDraft();
  await league.teams[0].captain.post(`/teams/${league.teams[0].id}/withdraw`);
  assert.match((await sendPublish(draft)).body.message, /2 games no longer work/);
});

test('a division with one eligible team cannot be planned', async () => {
  const { campus, league } = await createFixture({ teamCount: 1 });
  const response = campus.admin.send('POST', '/schedule/drafts', createDraftSettings(campus, [league]));
  assert.deepEqual(await outcome(response), [409, 'A division needs at least two teams with enough players']);
});

test('the sweep resumes a draft whose job was lost', async () => {
  const { campus, league, loadDraft } = await createFixture({ teamCount: 2 });
  await campus.admin.post('/schedule/drafts', createDraftSettings(campus, [league]));
  await sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(server.db);
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
  assert.equal((await loadDraft()).status, 'ready');
});
