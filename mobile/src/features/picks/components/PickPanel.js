import { isFinished } from '@pinnie/rules/games';
import { isOpenForPicks } from '@pinnie/rules/picks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Stack, Tap, Text, WaitingBadge } from '../../../components';
import { sizes, space } from '../../../theme/theme';
import { useNow } from '../../../utils/useNow';
import { usePick } from '../picksApi';
import PickBar from './PickBar';

const GRADE_BADGES = {
  correct: { tone: 'win', icon: 'check' },
  incorrect: { tone: 'loss', icon: 'close' },
  void: { tone: 'muted', icon: 'minus' },
};

function getGrade(game, { myTeamId, isCorrect }) {
  if (!myTeamId) return null;
  if (isCorrect !== null) return isCorrect ? 'correct' : 'incorrect';
  return isFinished(game) || game.status === 'cancelled' ? 'void' : null;
}

/** A card with the pick for one game. Its header shows `title` and `subtitle`, and links to the path `to`. */
const PickPanel = ({ game, storedSummary, title, subtitle, to }) => {
  const { t } = useTranslation();
  const isOpen = isOpenForPicks(game, useNow());
  const { summary, pickTeam, record } = usePick(game, storedSummary);
  const pickCount = summary.homeCount + summary.awayCount;
  const grade = getGrade(game, summary);
  if (!game.home || !game.away || (!isOpen && !pickCount)) return null;

  return (
    <Card gap="sm" style={styles.card}>
      <Tap to={to} style={styles.header}>
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted" lines={1}>
            {subtitle}
          </Text>
        </Stack>
        <WaitingBadge record={record} />
        {grade ? (
          <Badge {...GRADE_BADGES[grade]} label={t(`picks.grades.${grade}`)} />
        ) : (
          <Text variant="caption" tone="muted">
            {pickCount ? t('picks.pickCount', { count: pickCount }) : t('picks.noPicksYet')}
          </Text>
        )}
        <Icon name="chevron-right" size={18} tone="muted" />
      </Tap>
      <PickBar game={game} summary={summary} onPick={isOpen ? pickTeam : undefined} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 0, paddingTop: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: sizes.touch },
});

export default PickPanel;
