import { TIERS } from '@pinnie/rules/awards';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, ProgressBar, Row, Tap, Text } from '../../../components';
import { space } from '../../../theme/theme';
import { formatRarity } from '../awardText';
import AchievementBadge from './AchievementBadge';

const RAREST_COUNT = 3;
const DESCENDING_TIERS = [...TIERS].reverse();

/** The number of `achievements` earned, in all and by tier, and the rarest of them. */
const AchievementSummary = ({ achievements, onSelect }) => {
  const { t } = useTranslation();
  const earned = achievements.filter(achievement => achievement.earnedAt);
  const countsByTier = countBy(earned, 'tier');
  const rarest = sortBy(earned, ['holderShare', ({ tier }) => DESCENDING_TIERS.indexOf(tier)]).slice(0, RAREST_COUNT);
  const title = t('awards.earnedCount', { current: earned.length, total: achievements.length });

  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <ProgressBar label={title} share={earned.length / achievements.length} height={6} />
      <Row wrap>
        {DESCENDING_TIERS.map(tier => (
          <Badge
            key={tier}
            tone={tier}
            icon="hexagon"
            label={`${t(`awards.tiers.${tier}`)} ${countsByTier[tier] ?? 0}`}
          />
        ))}
      </Row>
      {earned.length > RAREST_COUNT && (
        <>
          <Text variant="badge" tone="muted" style={styles.rarestTitle}>
            {t('awards.rarest')}
          </Text>
          <Row align="flex-start">
            {rarest.map(achievement => (
              <Tap
                key={achievement.code}
                label={`${achievement.title}, ${formatRarity(achievement)}`}
                onPress={() => onSelect(achievement.code)}
                style={styles.rareItem}
              >
                <AchievementBadge icon={achievement.icon} tier={achievement.tier} size={80} />
                <Text variant="strong" align="center">
                  {achievement.title}
                </Text>
              </Tap>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  rarestTitle: { marginTop: space.xs },
  rareItem: { flex: 1, alignItems: 'center', gap: space.xs },
});

export default AchievementSummary;
