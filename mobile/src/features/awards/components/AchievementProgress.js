import { ProgressBar, Text } from '../../../components';
import { formatProgress } from '../awardText';

/** Renders nothing for an earned, secret or staff-given achievement, which has no progress. */
const AchievementProgress = ({ achievement }) => {
  const { title, measure, progress, threshold } = achievement;
  if (progress == null || measure === 'manual') return null;
  return (
    <>
      <ProgressBar label={title} share={progress / threshold} />
      <Text variant="caption" tone="muted" align="center">
        {formatProgress(achievement)}
      </Text>
    </>
  );
};

export default AchievementProgress;
