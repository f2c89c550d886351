import { Card, ProgressBar, Row, Stack, Text } from '../../../components';
import { formatProgress } from '../awardText';
import AchievementBadge from './AchievementBadge';

/** A locked achievement with its progress and requirement, as a link to the path `to`. */
const AchievementProgressCard = ({ achievement, to }) => {
  const { title, requirement, icon, tier, progress, threshold } = achievement;
  return (
    <Card to={to}>
      <Row gap="md">
        <AchievementBadge icon={icon} tier={tier} size={48} />
        <Stack gap="xs" grow>
          <Row spread>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" tone="muted">
              {formatProgress(achievement)}
            </Text>
          </Row>
          <ProgressBar label={title} share={progress / threshold} />
          <Text variant="caption" tone="muted">
            {requirement}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
};

export default AchievementProgressCard;
