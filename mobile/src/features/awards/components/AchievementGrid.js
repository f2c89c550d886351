import { CATEGORIES } from '@pinnie/rules/awards';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Pills, Section, Skeleton, Text } from '../../../components';
import { useParam } from '../../../navigation';
import { usePlayerAwards } from '../awardsApi';
import AchievementSheet from './AchievementSheet';
import AchievementSummary from './AchievementSummary';
import AchievementTile from './AchievementTile';
import AwardGrid from './AwardGrid';

const FILTERS = {
  all: () => true,
  earned: achievement => Boolean(achievement.earnedAt),
  locked: achievement => !achievement.earnedAt,
};

const getCompletion = ({ earnedAt, progress, threshold }) => (earnedAt ? 1 : progress / threshold || 0);

const CategorySection = ({ category, achievements, filter, onSelect }) => {
  const { t } = useTranslation();
  const categoryAchievements = achievements.filter(achievement => achievement.category === category);
  const matches = sortBy(categoryAchievements.filter(FILTERS[filter]), achievement => -getCompletion(achievement));
  if (!matches.length) return null;
  const counts = { current: categoryAchievements.filter(FILTERS.earned).length, total: categoryAchievements.length };
  return (
    <Section
      title={t(`awards.categories.${category}`)}
      aside={<Text tone="muted">{t('awards.countOfTotal', counts)}</Text>}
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
  const [selectedCode, setSelectedCode] = useParam('achievement');
  const selected = read.data?.achievements.find(({ code }) => code === selectedCode);
  const options = Object.keys(FILTERS).map(value => ({ value, label: t(`awards.filters.${value}`) }));

  return (
    <Loaded read={read} skeleton={<Skeleton height={120} />}>
      {({ achievements }) => (
        <>
          <AchievementSummary achievements={achievements} onSelect={setSelectedCode} />
          <Pills label={t('awards.show')} options={options} value={filter} onChange={setFilter} />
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
