export const SIDES = ['home', 'away'];

export const otherSide = side => (side === 'home' ? 'away' : 'home');
export const sideOf = (game, teamId) => SIDES.find(side => game[`${side}TeamId`] === teamId);
export const listTeamIds = game => [game.homeTeamId, game.awayTeamId].filter(Boolean);

export const isFinished = game => game.status === 'final' || game.status === 'forfeit';

/** 'win', 'loss' or 'tie' for one side, or null while the game does not count. */
export function resultFor(game, side) {
  if (game.status === 'forfeit') return game.forfeitedBy === otherSide(side) ? 'win' : 'loss';
  if (game.status !== 'final') return null;
  const lead = game[`${side}Score`] - game[`${otherSide(side)}Score`];
  if (lead === 0) return 'tie';
  return lead > 0 ? 'win' : 'loss';
}

export const winnerSide = game => SIDES.find(side => resultFor(game, side) === 'win') ?? null;
