import { useTranslation } from 'react-i18next';
import { useList, useRead, useSend } from '../../api';
import { usePendingData } from '../play/usePendingData';

export const MY_SCHEDULE_FILTERS = { mine: true, status: 'scheduled,in_progress,postponed' };
export const MY_RESULTS_FILTERS = { mine: true, status: 'final,forfeit', order: 'desc', limit: 12 };

export const useFollowedTeams = () => useList('/me/follows', { topics: ['follows', 'games'] });

export const useFollowStatus = teamId => useRead(`/teams/${teamId}/follow`, { topics: ['follows'] });

/** Returns `isFollowing`, which includes a pending write, and `toggleFollow`. */
export function useFollowToggle(team, isStoredFollowing) {
  const { t } = useTranslation();
  const send = useSend();
  const record = `follow:${team.id}`;
  const isFollowing = usePendingData(record)?.isFollowing ?? isStoredFollowing;

  const toggleFollow = () =>
    send(
      {
        method: 'PUT',
        url: `/teams/${team.id}/follow`,
        data: { isFollowing: !isFollowing },
        record,
        replaces: 'follow',
        label: t(isFollowing ? 'scoreboard.unfollowTeam' : 'scoreboard.followTeam', { team: team.name }),
      },
      { done: t(isFollowing ? 'scoreboard.unfollowed' : 'scoreboard.followed', { team: team.name }) },
    );
  return { isFollowing, toggleFollow, record };
}
