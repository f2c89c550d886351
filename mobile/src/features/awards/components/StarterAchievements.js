import { useTranslation } from 'react-i18next';
import { Grid, Section } from '../../../components';
import { usePlayerAwards } from '../awardsApi';
import { MEASURE_LINKS } from '../measureLinks';
import AchievementProgressCard from './AchievementProgressCard';

const STARTER_CODES = ['firstGame', 'armchairAnalyst', 'breakASweat', 'cardCarrying'];

/** The achievements that a new student can earn in the first week, each linked to the screen that advances it. */
const StarterAchievements = ({ userId }) => {
  const { t } = useTranslation();
  const achievements = usePlayerAwards(userId).data?.achievements ?? [];
  const starters = achievements.filter(({ code, earnedAt }) => STARTER_CODES.includes(code) && !earnedAt);
  if (!starters.length) return null;
  return (
    <Section title={t('awards.upNext')}>
      <Grid min={300}>
        {starters.map(achievement => (
          <AchievementProgressCard
            key={achievement.code}
            achievement={achievement}
            to={MEASURE_LINKS[achievement.measure].path}
          />
        ))}
      </Grid>
    </Section>
  );
};

export default StarterAchievements;
