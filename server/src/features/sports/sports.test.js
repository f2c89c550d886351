import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSportFields } from '../../../../test/support/leagues.js';
import { serverForTests } from '../../../../test/support/serverForTests.js';

const server = await serverForTests();
const campus = await server.campus();
const { admin } = campus;

const createSport = fields => admin.post('/sports', createSportFields(fields));
const updateStat = (sport, change) =>
  admin.put(`/sports/${sport.key}`, { ...sport, stats: [{ ...sport.stats[0], ...change }] });

async function playCustomSport() {
  const sport = await createSport();
  const { game, home } = await campus.matchup({ league: { sport: sport.key } });
  await campus.final(game, 6, 0, { stats: [{ userId: home.captain.id, values: { longGoals: 3 } }] });
  return { sport, player: home.captain };
}

test('the stats of a custom sport count in lifetime stats with their weights', async () => {
  const { player } = await playCustomSport();
  const [{ totals, points }] = (await player.get('/me/stats')).items;
  assert.deepEqual({ totals, points }, { totals: { longGoals: 3 }, points: 6 });
});

test('a stat can be renamed after games are scored', async () => {
  const { sport } = await playCustomSport();
  const [{ key, name }] = (await updateStat(sport, { name: 'Bombs' })).stats;
  assert.deepEqual({ key, name }, { key: 'longGoals', name: 'Bombs' });
});

test('a stat can change its weight before any game is scored', async () => {
  assert.equal((await updateStat(await createSport(), { scores: 5 })).stats[0].scores, 5);
});

test('a stat cannot change its weight after games are scored', async () => {
  const { sport } = await playCustomSport();
  await assert.rejects(updateStat(sport, { scores: 5 }), /409 This sport has scored games/);
});

test('a custom sport cannot take the name of a built-in one', async () => {
  await assert.rejects(createSport({ name: 'flag FOOTBALL' }), /409 There is already a sport/);
});

test('a built-in sport cannot be edited', async () => {
  await assert.rejects(admin.put('/sports/soccer', createSportFields()), /404/);
});

test('a sport that a league plays cannot be deleted', async () => {
  const { sport } = await campus.league({ sport: (await createSport()).key });
  await assert.rejects(admin.delete(`/sports/${sport}`), /409 .* plays this sport/);
});

test('another school cannot use the sport', async () => {
  const [sport, otherCampus] = await Promise.all([createSport(), server.campus()]);
  await assert.rejects(otherCampus.league({ sport: sport.key }), /400 Choose one of the listed sports/);
});
