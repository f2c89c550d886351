import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Pinnie, Stack, Text } from '../../../components';
import { colors, space, tint } from '../../../theme/theme';
import SumWarning from '../../games/components/SumWarning';
import { formatStatLine } from '../../games/gameText';
import { useSports } from '../../sports/sportsApi';
import { listTeamPlayers } from '../scoresheetWrites';
import TeamStatsSheet from './TeamStatsSheet';

function listActivePlayers(roster) {
  const hasCheckIns = roster.some(player => player.checkedIn);
  return hasCheckIns ? roster.filter(player => player.checkedIn || !isEmpty(player.values)) : roster;
}

const ScoringPanel = ({ editor, side, isScorable, selectedUserId, onSelect }) => {
  const { t } = useTranslation();
  const { scoresheet } = editor;
  const sport = useSports().get(scoresheet.sport);
  const [isTyping, setTyping] = useState(false);
  const team = scoresheet[side];

  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={t('scoring.selectPlayer', { team: team.name })}>
        {listActivePlayers(listTeamPlayers(scoresheet, side)).map(player => {
          const isSelected = player.userId === selectedUserId;
          return (
            <Card
              key={player.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(isSelected ? null : player.userId)}
              style={[styles.player, isSelected && styles.selected]}
            >
              <Pinnie number={player.jerseyNumber} color={team.color} size={26} />
              <Text variant="strong" lines={2} grow>
                {player.displayName}
              </Text>
              <Text tone="muted" align="right" style={styles.statLine}>
                {formatStatLine(sport, player.values)}
              </Text>
            </Card>
          );
        })}
      </Stack>
      <SumWarning sportKey={sport.key} team={team} lines={scoresheet.players} score={scoresheet[`${side}Score`]} />
      {isScorable && (
        <Button
          kind="quiet"
          icon="keyboard-outline"
          label={t('scoring.typeStats')}
          accessibilityLabel={t('scoring.typeStatsFor', { team: team.name })}
          onPress={() => setTyping(true)}
        />
      )}
      {isTyping && <TeamStatsSheet editor={editor} side={side} onClose={() => setTyping(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingVertical: space.xs },
  selected: { borderColor: colors.accent, backgroundColor: tint(colors.accent, 0.08) },
  statLine: { maxWidth: '50%' },
});

export default ScoringPanel;
