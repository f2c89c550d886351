import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';
import { space } from '../../../theme/theme';
import { formatProgress, formatRarity } from '../awardText';
import AchievementBadge from './AchievementBadge';
import AchievementProgress from './AchievementProgress';

const AchievementTile = ({ achievement, onSelect }) => {
  const { t } = useTranslation();
  const { code, title, requirement, icon, tier, earnedAt, progress } = achievement;
  const caption = progress > 0 ? formatProgress(achievement) : formatRarity(achievement);
  const label = `${title}, ${t(earnedAt ? 'awards.filters.earned' : 'awards.filters.locked')}, ${caption}`;
  return (
    <Card gap="xs" label={label} onPress={() => onSelect(code)} style={styles.tile}>
      <AchievementBadge icon={icon} tier={tier} isLocked={!earnedAt} />
      <Text variant="strong" tone={earnedAt ? 'text' : 'muted'} align="center">
        {title}
      </Text>
      {!earnedAt && (
        <Text variant="caption" tone="muted" align="center" style={styles.requirement}>
          {requirement}
        </Text>
      )}
      {progress > 0 ? (
        <AchievementProgress achievement={achievement} />
      ) : (
        <Text variant={earnedAt ? 'caption' : 'label'} tone="muted" align="center">
          {caption}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', padding: space.md },
  // Aligns the progress bars of one grid row.
  requirement: { flexGrow: 1, marginBottom: space.xs },
});

export default memo(AchievementTile);
