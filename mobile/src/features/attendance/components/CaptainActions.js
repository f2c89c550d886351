import { otherSide, sideOf } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, WaitingBadge, confirm } from '../../../components';
import { useAttendanceActions } from '../attendanceApi';

const CaptainActions = ({ game, team, isRosterOpen }) => {
  const { t } = useTranslation();
  const actions = useAttendanceActions(game);
  const opponent = game[otherSide(sideOf(game, team.teamId))];
  const nudgeCount = team.players.filter(player => player.isAttending === null && !player.isCaptain).length;

  async function concedeGame() {
    const isConfirmed = await confirm({
      title: t('attendance.concede.title', { opponent: opponent.name }),
      body: t('attendance.concede.body'),
      action: t('attendance.concede.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await actions.concedeGame();
  }

  return (
    <Row wrap>
      {nudgeCount > 0 && (
        <Button
          kind="secondary"
          icon="hand-wave"
          label={t('attendance.nudge', { count: nudgeCount })}
          onPress={actions.nudgeUnanswered}
          style={styles.action}
        />
      )}
      {team.isShort && isRosterOpen && (
        <Button
          kind="secondary"
          icon="account-search"
          label={t('attendance.findFreeAgent')}
          to={`/leagues/${game.leagueId}/free-agents`}
          style={styles.action}
        />
      )}
      {opponent && (
        <Button
          kind={team.isShort ? 'danger' : 'secondary'}
          icon="flag-variant"
          label={t('attendance.concede.action')}
          onPress={concedeGame}
          style={styles.action}
        />
      )}
      <WaitingBadge record={`concede:${game.id}`} />
    </Row>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

export default CaptainActions;
