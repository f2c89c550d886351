import { CATEGORIES } from '@pinnie/rules/awards';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Pills, Row, Section, Skeleton, Text } from '../../../components';
import { usePlayerAwards } from '../awardsApi';
import AchievementSheet from './AchievementSheet';
import AchievementTile from './AchievementTile';
import AwardGrid from './AwardGrid';

const FILTERS = {
  all: () => true,
  earned: achievement => Boolean(achievement.earnedAt),
  locked: achievement => !achievement.earnedAt,
};

const EarnedCount = ({ achievements, ...props }) => {
  const { t } = useTranslation();
  const counts = { current: achievements.filter(FILTERS.earned).length, total: achievements.length };
  return <Text {...props}>{t('awards.countOfTotal', counts)}</Text>;
};

const CategorySection = ({ category, achievements, filter, onSelect }) => {
  const { t } = useTranslation();
  const categoryAchievements = achievements.filter(achievement => achievement.category === category);
  const matches = categoryAchievements.filter(FILTERS[filter]);
  if (!matches.length) return null;
  return (
    <Section
      title={t(`awards.categories.${category}`)}
      aside={<EarnedCount achievements={categoryAchievements} tone="muted" />}
    >
      <AwardGrid>
        {matches.map(achievement => (
          <AchievementTile key={achievement.code} achievement={achievement} onSelect={onSelect} />
        ))}
      </AwardGrid>
    </Section>
  );
};

const AchievementGrid = ({ card, isOwn }) => {
  const { t } = useTranslation();
  const read = usePlayerAwards(card.userId);
  const [filter, setFilter] = useState(isOwn ? 'all' : 'earned');
  const [selectedCode, setSelectedCode] = useState(null);
  const selected = read.data?.achievements.find(({ code }) => code === selectedCode);
  const options = Object.keys(FILTERS).map(value => ({ value, label: t(`awards.filters.${value}`) }));

  return (
    <Loaded read={read} skeleton={<Skeleton height={120} />}>
      {({ achievements }) => (
        <>
          <Row spread>
            <Pills wrap label={t('awards.show')} options={options} value={filter} onChange={setFilter} />
            <EarnedCount achievements={achievements} variant="strong" tone="accent" />
          </Row>
          {CATEGORIES.map(category => (
            <CategorySection
              key={category}
              category={category}
              achievements={achievements}
              filter={filter}
              onSelect={setSelectedCode}
            />
          ))}
          {!achievements.some(FILTERS[filter]) && (
            <EmptyState
              icon="medal-outline"
              title={t(`awards.emptyFilters.${filter}`)}
              action={{ kind: 'secondary', label: t('awards.seeAll'), onPress: () => setFilter('all') }}
            />
          )}
          {selected && (
            <AchievementSheet achievement={selected} card={card} isOwn={isOwn} onClose={() => setSelectedCode(null)} />
          )}
        </>
      )}
    </Loaded>
  );
};

export default AchievementGrid;
