import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { useSelector } from 'react-redux';
import { useWaiting } from '../../api';
import { applyGameWrite, createGameWrite, getGameRecord } from '../games/gameWrites';

export const listTeamPlayers = (scoresheet, side) =>
  scoresheet.players.filter(player => player.userId && player.teamId === scoresheet[side].id);

/** Returns the `stats` of a score write: one line for each player with a stat or a rating. */
export const listStatLines = scoresheet =>
  scoresheet.players
    .filter(player => player.userId && (!isEmpty(player.values) || player.sportsmanship))
    .map(player => pick(player, 'userId', 'values', 'sportsmanship'));

/** Returns a change that holds the whole of `scoresheet`, so that it can replace any earlier one in the outbox. */
export function createSnapshotChange(scoresheet) {
  const change = { ...pick(scoresheet, 'homeRating', 'awayRating'), stats: listStatLines(scoresheet) };
  const acceptsScore = scoresheet.status === 'in_progress' || scoresheet.status === 'final';
  return acceptsScore ? { ...change, ...pick(scoresheet, 'status', 'homeScore', 'awayScore') } : change;
}

export const createCheckInWrite = (game, checkIns) => ({
  ...createGameWrite(game, 'checkIn', { checkIns }),
  method: 'POST',
  url: `/games/${game.id}/check-ins`,
});

function applyPlayerChanges(player, { stats, checkIns } = {}) {
  if (!player.userId) return player;
  const isForPlayer = entry => entry.userId === player.userId;
  const statLine = stats && { values: {}, sportsmanship: null, ...stats.find(isForPlayer) };
  return { ...player, ...statLine, ...checkIns?.find(isForPlayer) };
}

/** Returns `scoresheet` as it will be once the server accepts `write`. */
export const applyScoresheetWrite = (scoresheet, write) => ({
  ...applyGameWrite(scoresheet, write),
  players: scoresheet.players.map(player => applyPlayerChanges(player, write.data)),
});

/**
 * Returns `listLocalWrites(game)`: this device's writes that `game.version` does not include, oldest first.
 * Refused writes are listed too, so that what was entered stays on screen until it is resent or discarded.
 */
export function useLocalWrites() {
  const acceptedWrites = useSelector(state => state.scoring.acceptedWrites);
  const outboxWrites = useWaiting('game:');
  return game => {
    const record = getGameRecord(game.id);
    return [
      ...acceptedWrites.filter(write => write.record === record && write.version > game.version),
      ...outboxWrites.filter(write => write.record === record && write.state !== 'sent'),
    ];
  };
}
