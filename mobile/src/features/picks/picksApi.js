import { applyPick } from '@pinnie/rules/picks';
import { useTranslation } from 'react-i18next';
import { useList, useRead, useSend } from '../../api';
import { usePendingData } from '../play/usePendingData';

export const usePickSummary = gameId =>
  useRead(`/games/${gameId}/picks`, { topics: [`picks:${gameId}`, `game:${gameId}`] });

/** `params` may have `leagueId`, `divisionId` and `limit`. */
export const useOpenGames = params => useList('/picks/games', { params, topics: ['myPicks', 'games'] });

export const usePickedGames = () => useList('/me/picks', { topics: ['myPicks', 'games'] });

/** Reads nothing until `params` is given. */
export const usePicksTable = params => useList(params ? '/picks/table' : null, { params, topics: ['results'] });

/** Returns `summary`, which is `storedSummary` with a pending pick applied, and `pickTeam(team)`. */
export function usePick(game, storedSummary) {
  const { t } = useTranslation();
  const send = useSend();
  const record = `pick:${game.id}`;
  const pendingPick = usePendingData(record);
  const pickTeam = team =>
    send({
      method: 'PUT',
      url: `/games/${game.id}/pick`,
      data: { teamId: team.id },
      record,
      replaces: 'pick',
      label: t('picks.pickTeam', { team: team.name }),
    });
  const summary = pendingPick ? applyPick(game, storedSummary, pendingPick.teamId) : storedSummary;
  return { summary, pickTeam, record };
}
