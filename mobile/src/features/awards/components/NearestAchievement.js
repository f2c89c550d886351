import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Section, Stack, Text } from '../../../components';
import { useNearestAchievement } from '../awardsApi';
import { formatProgress } from '../awardText';
import AchievementBadge from './AchievementBadge';

const NearestAchievement = () => {
  const { t } = useTranslation();
  const achievement = useNearestAchievement().data?.achievement;
  if (!achievement) return null;
  const { title, requirement, icon, tier, progress, threshold } = achievement;
  return (
    <Section title={t(progress >= threshold / 2 ? 'awards.almostThere' : 'awards.upNext')}>
      <Card to="/me?tab=achievements">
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
    </Section>
  );
};

export default NearestAchievement;
