import { expect, test } from '@jest/globals';
import { addDays, atLocal, dayOf } from '@pinnie/rules/time';
import { screen, waitFor } from '@testing-library/react-native';
import notifier from 'react-native-notify-kit';
import { config, connectToCampus, fillField, launchApp, pressButton } from './phoneApp';

async function openPlayBeforeGame() {
  const campus = await connectToCampus(config.realOrigin);
  const { timezone } = campus.school;
  const getStartTime = clockTime => atLocal(addDays(dayOf(Date.now(), timezone), 2), clockTime, timezone);
  const { home, game } = await campus.matchup({ game: { startsAt: getStartTime('19:00'), venue: '' } });
  await launchApp(config.realOrigin, '/play', home.captain);
  await screen.findAllByText(/7:00 PM/);
  return {
    getStartTime,
    updateGame: change => campus.admin.patch(`/games/${game.id}`, change),
    game,
    captain: home.captain,
  };
}

test('a student signs in and reaches the Play tab', async () => {
  const campus = await connectToCampus(config.realOrigin);
  const student = await campus.student();
  await launchApp(config.realOrigin, '/');
  await fillField('Email', student.email);
  await fillField('Password', student.password);
  await pressButton('Sign in');
  expect(await screen.findByText('No teams yet – browse leagues')).toBeOnTheScreen();
});

test('a Spanish account sees game times in the Spanish format', async () => {
  const { captain } = await openPlayBeforeGame();
  await captain.patch('/me', { language: 'es' });
  expect((await screen.findAllByText(/19:00/))[0]).toBeOnTheScreen();
});

test("acceptance check 12: an admin's change of a game time appears in the phone app", async () => {
  const { getStartTime, updateGame } = await openPlayBeforeGame();
  await updateGame({ startsAt: getStartTime('20:30') });
  expect((await screen.findAllByText(/8:30 PM/))[0]).toBeOnTheScreen();
  expect(screen.queryAllByText(/7:00 PM/)).toHaveLength(0);
});

test('a cancellation becomes a system notification that links to the game', async () => {
  const { updateGame, game } = await openPlayBeforeGame();
  await updateGame({ status: 'cancelled', reason: 'Lightning' });
  const expectedNotification = { body: expect.stringContaining('Lightning'), data: { link: `/games/${game.id}` } };
  await waitFor(() =>
    expect(notifier.displayNotification).toHaveBeenCalledWith(expect.objectContaining(expectedNotification)),
  );
});
