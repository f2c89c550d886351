import range from 'lodash/range.js';
import { createGameDay } from '../support/closures.js';
import { getFutureDay, getInboxTitles } from '../support/notices.js';
import { DESKTOP, expect, field, link, press, review, see, test } from './journey.js';

const TEAM_COUNT = 20;
const VENUE_COUNT = 5;

/** Schedules 30 games on five fields from 15:00 to 21:00. Each of the 20 teams plays three of them. */
async function createFullDay(campus, { getInstant }) {
  const league = await campus.league({ name: 'Co-Rec Soccer', sport: 'soccer' });
  const createTeam = index => campus.team(league, { name: `Team ${index + 1}`, profile: { emailOptIn: true } });
  const teams = await Promise.all(range(TEAM_COUNT).map(createTeam));
  const pairCount = TEAM_COUNT / 2;
  for (const index of range(3 * pairCount)) {
    const round = Math.floor(index / pairCount);
    await campus.game(teams[index % pairCount], teams[pairCount + ((index + round) % pairCount)], {
      startsAt: getInstant(`${15 + Math.floor(index / VENUE_COUNT)}:00`),
      venue: `Field ${(index % VENUE_COUNT) + 1}`,
    });
  }
  return { league, players: teams.map(team => team.captain) };
}

test('a rain-out of 30 games ends in accepted make-ups, with one message a person at each step', async ({
  server,
  campus,
  open,
}) => {
  const day = getFutureDay(campus, 2);
  const { league, players } = await createFullDay(campus, day);
  async function expectMessages(titles) {
    const getSubjects = player => server.mailbox.sentTo(player.email).map(email => email.subject);
    for (const player of players) expect((await getInboxTitles(player)).reverse()).toEqual(titles);
    await expect.poll(() => players.map(getSubjects)).toEqual(players.map(() => titles));
  }

  const page = await open(campus.admin, `/admin/tonight?date=${day.date}`, DESKTOP);
  await press(page, 'Call off games');
  await see(page, '30 games · 20 people');
  await page.getByRole('radio', { name: 'Rain' }).click();
  await review(page, 'call-off');
  await press(page, 'Call off');
  await press(page, 'Postpone and notify');

  await see(page, 'Make-up slots for 30 of 30 games');
  await expectMessages(['3 of your games are postponed']);
  await review(page, 'make-ups');

  await press(page, 'Accept 30 make-ups');
  await see(page, '30 make-ups scheduled');
  await expectMessages(['3 of your games are postponed', '3 of your make-up games are set']);
  const filters = new URLSearchParams({ leagueId: league.id, status: 'scheduled', from: day.getInstant('23:59') });
  expect((await campus.admin.get(`/games?${filters}`)).items).toHaveLength(30);
});

test('a mistaken call-off is undone from the board on a phone', async ({ campus, open }) => {
  const { date, home, callOff } = await createGameDay(campus);
  await callOff({ status: 'cancelled' });
  const page = await open(campus.admin, `/admin/tonight?date=${date}`);
  await link(page, 'Lightning').click();
  await press(page, 'Undo call-off');
  await press(page, 'Undo and notify');
  await see(page, 'Scheduled');
  await review(page, 'closure-undone');
  expect((await getInboxTitles(home.captain))[0]).toBe('Your game is back on');
});

test('a call-off made offline waits in the outbox and is sent on reconnect', async ({ campus, open }) => {
  const { date, game, loadGame } = await createGameDay(campus);
  const page = await open(campus.admin, `/admin/tonight?date=${date}`);
  await press(page, 'Call off games');
  await see(page, '1 game · 2 people');
  await page.context().setOffline(true);
  await field(page, 'Reason').fill('Power outage');
  await press(page, 'Call off');
  await press(page, 'Postpone and notify');
  await see(page, 'Call off games: Power outage');
  expect((await loadGame(game)).status).toBe('scheduled');

  await page.context().setOffline(false);
  await expect.poll(async () => (await loadGame(game)).status).toBe('postponed');
});
