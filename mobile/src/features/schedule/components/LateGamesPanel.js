import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { colors, space } from '../../../theme/theme';
import Panel from './Panel';

const LONGEST_BAR_PERCENT = 42;

/** `histogram` maps a number of late games to the number of teams that have that many. */
const LateGamesPanel = ({ histogram }) => {
  const { t } = useTranslation();
  const largestCount = Math.max(...Object.values(histogram));
  return (
    <Panel title={t('schedule.lateTitle')}>
      {Object.entries(histogram).map(([lateCount, teamCount]) => (
        <Row key={lateCount}>
          <Text tone="muted" style={styles.label}>
            {lateCount === '0' ? t('schedule.lateNone') : t('schedule.gameCount', { count: Number(lateCount) })}
          </Text>
          <View style={[styles.bar, { width: `${(LONGEST_BAR_PERCENT * teamCount) / largestCount}%` }]} />
          <Text variant="caption">{t('schedule.teamCount', { count: teamCount })}</Text>
        </Row>
      ))}
      <Text variant="caption" tone="muted">
        {t('schedule.lateHint')}
      </Text>
    </Panel>
  );
};

const styles = StyleSheet.create({
  label: { minWidth: 68 },
  bar: { flexShrink: 1, minWidth: 6, height: 14, borderRadius: space.xs, backgroundColor: colors.accent },
});

export default LateGamesPanel;
