import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import { getAchievementPath, useNearestAchievement } from '../awardsApi';
import AchievementProgressCard from './AchievementProgressCard';

const NearestAchievement = () => {
  const { t } = useTranslation();
  const achievement = useNearestAchievement().data?.achievement;
  if (!achievement) return null;
  return (
    <Section title={t(achievement.progress >= achievement.threshold / 2 ? 'awards.almostThere' : 'awards.upNext')}>
      <AchievementProgressCard achievement={achievement} to={getAchievementPath(achievement.code)} />
    </Section>
  );
};

export default NearestAchievement;
