import { useTranslation } from 'react-i18next';
import { Badge, IconDisc, List, ListRow, Stack, explain } from '../../../components';
import { useWeeklyStreak } from '../playApi';

function getHintKey({ current, isActiveThisWeek }) {
  if (isActiveThisWeek) return 'play.streak.counted';
  return current ? 'play.streak.extend' : 'play.streak.start';
}

const WeeklyStreak = () => {
  const { t } = useTranslation();
  const streak = useWeeklyStreak().data;
  if (!streak) return null;
  const { current, longest } = streak;

  return (
    <Stack>
      <List>
        <ListRow
          start={<IconDisc icon="fire" tone={current ? 'attention' : 'muted'} size={44} />}
          title={current ? t('play.streak.weeks', { count: current }) : t('play.streak.none')}
          subtitle={t(getHintKey(streak))}
          badge={longest > current && <Badge tone="muted" label={t('play.streak.best', { weeks: longest })} />}
          onPress={() => explain({ title: t('play.streak.explainTitle'), body: t('play.streak.explainBody') })}
        />
      </List>
    </Stack>
  );
};

export default WeeklyStreak;
