import { t } from 'i18next';
import pick from 'lodash/pick';
import takeWhile from 'lodash/takeWhile';
import { useSend, useWaiting } from '../../api';
import { formatMatchup } from './gameText';

const OPTIMISTIC_FIELDS = [
  'status',
  'statusReason',
  'homeScore',
  'awayScore',
  'forfeitedBy',
  'homeRating',
  'awayRating',
  'startsAt',
  'venue',
];

export const getGameRecord = gameId => `game:${gameId}`;

/** An outbox write that patches `game` with `data`. `action` selects its label under `games.writes`. */
export const createGameWrite = (game, action, data) => ({
  method: 'PATCH',
  url: `/games/${game.id}`,
  data,
  record: getGameRecord(game.id),
  label: t(`games.writes.${action}`, { matchup: formatMatchup(game), ...pick(data, 'homeScore', 'awayScore') }),
});

/** A write that takes part in conflict resolution, so it carries the base `version` and its age. */
export const createScoreWrite = (game, action, data) => ({
  ...createGameWrite(game, action, { ...data, version: game.version }),
  timed: true,
});

export const createCallOffWrite = (game, status, reason) => ({
  ...createGameWrite(game, status, { status, reason }),
  optimisticData: { status, statusReason: reason },
  perishable: true,
});

export const createSuspendWrite = (game, reason) => ({
  ...createGameWrite(game, 'suspended', { reason }),
  method: 'POST',
  url: `/games/${game.id}/suspend`,
  optimisticData: { status: 'postponed', statusReason: reason },
});

export const createReopenWrite = game => ({
  ...createGameWrite(game, 'reopened'),
  method: 'POST',
  url: `/games/${game.id}/reopen`,
  optimisticData: { status: 'scheduled', statusReason: null, homeScore: null, awayScore: null, forfeitedBy: null },
});

/** Returns `game` as it will be once the server accepts `write`. */
export const applyGameWrite = (game, write) => ({
  ...game,
  ...pick(write.optimisticData ?? write.data, OPTIMISTIC_FIELDS),
});

const isBlocked = write => write.state === 'refused' || write.state === 'asking';

/** Returns `game` with its pending writes applied, up to the first one that is blocked. */
export function useOptimisticGame(game) {
  const writes = useWaiting(getGameRecord(game.id));
  return takeWhile(writes, write => !isBlocked(write)).reduce(applyGameWrite, game);
}

/**
 * Returns a `send` for reopening or rescheduling. A result that was refused because the game was called off blocks
 * the game's record, so the write that makes the game playable again is queued under a record of its own.
 */
export function useSendRecovery(gameId) {
  const send = useSend();
  const isRecordBlocked = useWaiting(getGameRecord(gameId)).some(isBlocked);
  return (write, options) => send(isRecordBlocked ? { ...write, record: `gameRecovery:${gameId}` } : write, options);
}
