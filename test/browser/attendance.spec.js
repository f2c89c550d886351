import { addMinutes } from '@pinnie/rules/time';
import { sendGameAlerts } from '../../server/src/features/attendance/gameAlerts.js';
import { expect, press, review, see, test, text } from './journey.js';

test('a short team goes from a warning to a concession', async ({ server, campus, open }) => {
  const startsAt = addMinutes(new Date(), 120).toISOString();
  const { home, away } = await campus.matchup({ size: 2, league: { minRoster: 2 }, game: { startsAt } });
  const playerPage = await open(home.players[1], '/play');
  const answerSaved = playerPage.waitForResponse(response => response.request().method() === 'PUT');
  await press(playerPage, "Can't make it");
  await answerSaved;
  await sendGameAlerts(server.parts);

  const captainPage = await open(home.captain, '/inbox');
  await text(captainPage, 'Net Gains may be short').click();
  await see(captainPage, 'Your team looks short');
  await review(captainPage, 'short-team');
  await press(captainPage, 'Concede');
  await press(captainPage, 'Concede game');

  await see(captainPage, 'Forfeit with notice');
  const { items } = await away.captain.get('/me/inbox');
  expect(items.map(notice => notice.title)).toContain('Net Gains conceded');
});

test('an answer given offline shows at once and is sent on reconnect', async ({ campus, open }) => {
  const { home, game } = await campus.matchup();
  const page = await open(home.captain, '/play');
  await see(page, 'Nobody is in yet');
  await page.context().setOffline(true);
  await press(page, "I'm in");
  await see(page, '1 is in, enough to play');

  await page.context().setOffline(false);
  const getAttendance = () => home.captain.get(`/games/${game.id}/attendance`);
  await expect.poll(getAttendance).toMatchObject({ teams: [{ attendingCount: 1 }] });
});
