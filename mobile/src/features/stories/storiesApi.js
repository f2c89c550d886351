import { useTranslation } from 'react-i18next';
import { useRead, useSend } from '../../api';
import { usePendingData } from '../play/usePendingData';

export const useGamePreview = gameId => useRead(`/games/${gameId}/preview`, { topics: [`game:${gameId}`, 'results'] });

export const useGameRecap = gameId =>
  useRead(`/games/${gameId}/recap`, { topics: [`game:${gameId}`, `poll:${gameId}`] });

/** Returns the `nominee` that the user voted for, which includes a pending vote, and `castVote(player)`. */
export function useVote(gameId, poll) {
  const { t } = useTranslation();
  const send = useSend();
  const record = `vote:${gameId}`;
  const nomineeId = usePendingData(record)?.nomineeId ?? poll.myNomineeId;
  const castVote = player =>
    send({
      method: 'PUT',
      url: `/games/${gameId}/vote`,
      data: { nomineeId: player.userId },
      record,
      replaces: 'vote',
      label: t('stories.poll.voteFor', { name: player.displayName }),
    });
  return { nominee: poll.nominees.find(player => player.userId === nomineeId), castVote, record };
}
