import { dayOf, weekStartOf } from '@pinnie/rules/time';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useGames } from '../../games/gamesApi';

/** Offers the week of the first game after `weekEndsAt`, or planning when there is no later game. */
const EmptyWeek = ({ leagueId, weekEndsAt, onChangeWeek, onPlan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [nextGame] = useGames({ leagueId, from: weekEndsAt, limit: 1 }).items;
  const action = nextGame
    ? {
        label: t('schedule.showThatWeek'),
        onPress: () => onChangeWeek(weekStartOf(dayOf(nextGame.startsAt, format.zone))),
      }
    : { label: t('schedule.plan'), onPress: onPlan };
  return (
    <EmptyState
      icon="calendar-month"
      title={t('schedule.emptyWeek')}
      body={
        nextGame ? t('schedule.nextGameOn', { date: format.longDate(nextGame.startsAt) }) : t('schedule.emptyWeekBody')
      }
      action={{ kind: 'secondary', ...action }}
    />
  );
};

export default EmptyWeek;
