import { SIDES, resultFor } from '@pinnie/rules/games';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Pinnie, Row, Text } from '../../../components';
import { colors, space } from '../../../theme/theme';

const TeamScores = ({ scoresheet, selectedSide, onSelect }) => {
  const { t } = useTranslation();
  const getScore = side =>
    scoresheet.status === 'forfeit'
      ? t(`common.resultLetters.${resultFor(scoresheet, side)}`)
      : (scoresheet[`${side}Score`] ?? 0);

  return (
    <Row gap="md" align="stretch" role="radiogroup" aria-label={t('scoring.selectTeam')}>
      {SIDES.map(side => (
        <Card
          key={side}
          role="radio"
          aria-checked={side === selectedSide}
          label={`${scoresheet[side].name}, ${getScore(side)}`}
          gap="none"
          onPress={() => onSelect(side)}
          style={[styles.card, side === selectedSide && styles.selected]}
        >
          <Row style={styles.team}>
            <Pinnie name={scoresheet[side].name} color={scoresheet[side].color} size={24} />
            <Text variant="strong" lines={2}>
              {scoresheet[side].name}
            </Text>
          </Row>
          <Text variant="score" tone={side === selectedSide ? 'accent' : 'text'} align="center">
            {getScore(side)}
          </Text>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', padding: space.md },
  selected: { borderColor: colors.accent },
  team: { justifyContent: 'center' },
});

export default TeamScores;
