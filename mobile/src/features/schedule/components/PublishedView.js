import { addDays, dayBounds, weekStartOf } from '@pinnie/rules/time';
import { day } from '@pinnie/rules/validation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, PagedList, Screen, Select, Stack, WaitingBadge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useParam } from '../../../navigation';
import { sizes } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { useGames } from '../../games/gamesApi';
import ScheduleExport from '../../imports/components/ScheduleExport';
import { getLeagueLabel } from '../labels';
import { DRAFT_RECORD, useUnfinishedLeagues } from '../scheduleApi';
import EmptyWeek from './EmptyWeek';
import PublishedDays from './PublishedDays';
import WeekStepper from './WeekStepper';

/** One week of the games that players already see. */
const PublishedView = ({ onPlan, onAddGame, onOpenDraft }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const [weekParam, setWeek] = useParam('week');
  const [leagueId, setLeagueId] = useParam('league', null);
  const leagues = useUnfinishedLeagues().items;

  const weekStart = weekStartOf(day().required().isValidSync(weekParam) ? weekParam : format.today());
  const weekEnd = addDays(weekStart, 6);
  const weekEndsAt = dayBounds(weekEnd, format.zone).to.toISOString();
  const games = useGames({
    leagueId,
    from: dayBounds(weekStart, format.zone).from.toISOString(),
    to: weekEndsAt,
    limit: 200,
  });
  const leagueOptions = leagues.map(league => ({ value: league.id, label: getLeagueLabel(league, leagues) }));

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={t('schedule.subtitle')}
      badge={<WaitingBadge record={DRAFT_RECORD} />}
      actions={
        <>
          <Button kind="secondary" icon="plus" label={t('schedule.addGame')} onPress={onAddGame} />
          <Button
            kind="secondary"
            icon="file-upload-outline"
            label={t('schedule.import')}
            to="/admin/schedule/import"
          />
          {isWide && <Button icon="auto-fix" label={t('schedule.plan')} onPress={onPlan} />}
        </>
      }
      footer={!isWide && <Button icon="auto-fix" label={t('schedule.plan')} onPress={onPlan} />}
    >
      {onOpenDraft && (
        <Banner
          icon="calendar-edit"
          title={t('schedule.backToDraft')}
          body={t('schedule.backToDraftBody')}
          onPress={onOpenDraft}
        />
      )}
      <Stack style={isWide && styles.toolbar}>
        <WeekStepper
          title={t('schedule.dateRange', { first: format.shortDate(weekStart), last: format.shortDate(weekEnd) })}
          previous={addDays(weekStart, -7)}
          next={addDays(weekStart, 7)}
          onChange={setWeek}
        />
        <View style={isWide && styles.filter}>
          <Select
            label={t('schedule.league')}
            options={[{ value: null, label: t('schedule.allLeagues') }, ...leagueOptions]}
            value={leagueId}
            onChange={setLeagueId}
          />
        </View>
        {leagueId && <ScheduleExport leagueId={leagueId} />}
      </Stack>
      <PagedList
        list={games}
        empty={<EmptyWeek leagueId={leagueId} weekEndsAt={weekEndsAt} onChangeWeek={setWeek} onPlan={onPlan} />}
      >
        {items => <PublishedDays games={items} />}
      </PagedList>
    </Screen>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  filter: { flexShrink: 1, width: sizes.side, marginLeft: 'auto' },
});

export default PublishedView;
