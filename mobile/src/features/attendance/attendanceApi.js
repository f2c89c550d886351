import { countAttendance, isUpcoming } from '@pinnie/rules/attendance';
import { sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { useMe, useRead, useSend, useWaiting } from '../../api';
import { useNow } from '../../utils/useNow';
import { formatMatchup } from '../games/gameText';

export const getAttendanceRecord = game => `attendance:${game.id}`;

function applyAnswer(team, userId, isAttending) {
  const players = team.players.map(player => (player.userId === userId ? { ...player, isAttending } : player));
  const answers = players.map(player => player.isAttending);
  return { ...team, players, ...countAttendance(answers, team.requiredCount) };
}

/**
 * Returns `{ teams, isRosterOpen, concession }`, with a queued answer applied. `teams` is empty unless the game is
 * upcoming. The user's own team has their row as `myPlayer`.
 */
export function useAttendance(game) {
  const me = useMe();
  const isOpen = isUpcoming(game, useNow());
  const topics = [getAttendanceRecord(game), `game:${game.id}`, `team:${game.homeTeamId}`, `team:${game.awayTeamId}`];
  const { data } = useRead(isOpen || game.status === 'forfeit' ? `/games/${game.id}/attendance` : null, { topics });
  const queuedWrite = useWaiting(getAttendanceRecord(game)).findLast(({ state }) => state !== 'refused');

  const teams = (isOpen && data ? data.teams : [])
    .filter(team => sideOf(game, team.teamId))
    .map(team => (queuedWrite ? applyAnswer(team, me.id, queuedWrite.data.isAttending) : team))
    .map(team => ({ ...team, myPlayer: team.players.find(player => player.userId === me.id) }));
  return { teams, isRosterOpen: data?.isRosterOpen, concession: game.status === 'forfeit' ? data?.concession : null };
}

export function useAttendanceActions(game) {
  const { t } = useTranslation();
  const send = useSend();
  const values = { game: formatMatchup(game) };

  const saveAnswer = isAttending =>
    send({
      method: 'PUT',
      url: `/games/${game.id}/attendance`,
      data: { isAttending, startsAt: game.startsAt },
      record: getAttendanceRecord(game),
      replaces: 'answer',
      label: t('attendance.writes.answer', values),
    });

  const sendCaptainAction = action =>
    send(
      {
        method: 'POST',
        url: `/games/${game.id}/${action}`,
        record: `${action}:${game.id}`,
        perishable: true,
        label: t(`attendance.writes.${action}.label`, values),
      },
      { done: t(`attendance.writes.${action}.done`) },
    );

  return {
    saveAnswer,
    nudgeUnanswered: () => sendCaptainAction('nudge'),
    concedeGame: () => sendCaptainAction('concede'),
  };
}
