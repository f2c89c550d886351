import { sideOf } from '@pinnie/rules/games';
import { dayOf } from '@pinnie/rules/time';
import { createClosure } from '../../../server/src/features/closures/createClosure.js';

/** Postpones the night of Maya's next floor hockey game, and leaves its make-ups for the director to accept. */
export default async function seedClosure(campus) {
  const { games, teams } = campus.leagues.hockey;
  const nextGame = games.find(game => game.startsAt > campus.now && sideOf(game, teams[0].id));
  await campus.as(campus.director, ctx =>
    createClosure(ctx, {
      date: dayOf(nextGame.startsAt, campus.school.timezone),
      venues: [nextGame.venue],
      status: 'postponed',
      reason: `${nextGame.venue} is closed for a roof leak`,
    }),
  );
}
