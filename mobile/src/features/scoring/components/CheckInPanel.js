import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsAdmin, useSend, useWaiting } from '../../../api';
import { Badge, Button, Icon, List, ListRow, Pinnie, Row, Text, WaitingBadge, confirm } from '../../../components';
import { sizes } from '../../../theme/theme';
import { useSports } from '../../sports/sportsApi';
import { createCheckInWrite, listTeamPlayers } from '../scoresheetWrites';
import AddPlayerSheet, { getAddedPlayerRecord } from './AddPlayerSheet';

function formatIssues(t, player) {
  return (player.clearanceIssues ?? []).map(issue => t(`scoring.issues.${issue}`)).join(' · ');
}

const CheckInRow = ({ player, team, onToggle }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      role="checkbox"
      aria-checked={player.checkedIn}
      onPress={onToggle}
      start={
        <>
          <Icon
            name={player.checkedIn ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={player.checkedIn ? 'accent' : 'muted'}
            size={24}
          />
          <Pinnie number={player.jerseyNumber} color={team.color} size={26} />
        </>
      }
      title={player.displayName}
      subtitle={formatIssues(t, player) || (player.isCaptain && t('scoring.captain'))}
      end={
        player.isCleared ? (
          <Text variant="caption" tone="win">
            {t('scoring.cleared')}
          </Text>
        ) : (
          <Badge tone="loss" label={t('scoring.notCleared')} />
        )
      }
    />
  );
};

const CheckInPanel = ({ editor: { scoresheet }, side }) => {
  const { t } = useTranslation();
  const send = useSend();
  const isAdmin = useIsAdmin();
  const sport = useSports().get(scoresheet.sport);
  const [isAdding, setAdding] = useState(false);
  const team = scoresheet[side];
  const pendingAdditions = useWaiting(getAddedPlayerRecord(team.id)).filter(write => write.state !== 'sent');
  const roster = listTeamPlayers(scoresheet, side);
  const checkedInCount = roster.filter(player => player.checkedIn).length;
  const requiredCount = scoresheet.playersNeeded ?? sport.playersNeeded;
  const clearedAbsentees = roster.filter(player => player.isCleared && !player.checkedIn);

  function setCheckedIn(players, checkedIn) {
    // One explicit check-in ends the default line-up, so the players who stay in it are sent as check-ins too.
    const retained = roster.filter(player => player.byDefault && player.checkedIn && !players.includes(player));
    const checkIns = [
      ...retained.map(({ userId }) => ({ userId, checkedIn: true })),
      ...players.map(({ userId }) => ({ userId, checkedIn })),
    ];
    return send(createCheckInWrite(scoresheet, checkIns));
  }

  const confirmOverride = player =>
    confirm({
      title: t('scoring.override.title', { name: player.displayName }),
      body: isAdmin ? t('scoring.override.adminBody', { issues: formatIssues(t, player) }) : t('scoring.override.body'),
      action: t('scoring.override.submit'),
      isDestructive: true,
    });

  async function toggleCheckIn(player) {
    const needsOverride = !player.checkedIn && !player.isCleared;
    if (!needsOverride || (await confirmOverride(player))) await setCheckedIn([player], !player.checkedIn);
  }

  return (
    <>
      <Row style={styles.summary}>
        <Text variant="label" tone={checkedInCount >= requiredCount ? 'win' : 'attention'} grow>
          {t('scoring.checkedInCount', { checkedInCount, requiredCount })}
        </Text>
        {clearedAbsentees.length > 1 && (
          <Button kind="quiet" label={t('scoring.checkInAll')} onPress={() => setCheckedIn(clearedAbsentees, true)} />
        )}
      </Row>
      <List>
        {roster.map(player => (
          <CheckInRow key={player.id} player={player} team={team} onToggle={() => toggleCheckIn(player)} />
        ))}
        {pendingAdditions.map(write => (
          <ListRow
            key={write.key}
            start={<Pinnie />}
            title={write.data.email}
            end={<WaitingBadge record={write.record} />}
          />
        ))}
      </List>
      <Text variant="caption" tone="muted">
        {t(checkedInCount > 0 ? 'scoring.lineUpNote' : 'scoring.defaultLineUpNote')}
      </Text>
      {isAdmin && (
        <Button kind="dashed" icon="account-plus" label={t('scoring.addPlayer.open')} onPress={() => setAdding(true)} />
      )}
      {isAdding && <AddPlayerSheet game={scoresheet} team={team} onClose={() => setAdding(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ summary: { minHeight: sizes.touch } });

export default CheckInPanel;
