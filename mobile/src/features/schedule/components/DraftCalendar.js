import { weekStartOf } from '@pinnie/rules/time';
import uniq from 'lodash/uniq';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Columns, DateRail, EmptyState, Pills, Select, Stack } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useLayout } from '../../../theme/useLayout';
import { buildWeek, selectDay } from '../buildWeek';
import { getDivisionLabel, getSeriesColor } from '../labels';
import WeekGrid from './WeekGrid';
import WeekStepper from './WeekStepper';

const MAX_FILTER_PILLS = 6;
const SIDE_WIDTH = 290;
// In a narrower window, a side column would leave no room for team names.
const SIDE_COLUMN_MIN_WINDOW_WIDTH = 1340;

function listWeekStarts(board, slotsByDivision, settings) {
  const items = [...uniq([...slotsByDivision.values()]).flat(), ...board.games.filter(game => !game.isPublished)];
  const dates = items.length ? uniq(items.map(item => item.date)) : [settings.firstDate];
  return uniq(dates.map(weekStartOf)).sort();
}

const DivisionFilter = ({ divisions, value, onChange }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const options = [
    { value: null, label: t('schedule.allDivisions') },
    ...divisions.map((division, index) => ({
      value: division.id,
      label: getDivisionLabel(division, divisions),
      dot: getSeriesColor(index),
    })),
  ];
  const props = { label: t('schedule.division'), options, value, onChange };
  const hasFewOptions = divisions.length <= MAX_FILTER_PILLS;
  return (
    <View style={isWide && (hasFewOptions ? styles.pills : styles.select)}>
      {hasFewOptions ? <Pills {...props} /> : <Select {...props} />}
    </View>
  );
};

/** Shows the week of `shownDate`: whole on a desktop, and one day at a time on a phone. */
const DraftCalendar = ({ editor, problems, shownDate, onShowDate, panels }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide, isCompact, width } = useLayout();
  const { draft, board, slotsByDivision, now } = editor;
  const [divisionId, setDivisionId] = useState(null);

  const weekStarts = useMemo(
    () => listWeekStarts(board, slotsByDivision, draft.settings),
    [board, slotsByDivision, draft.settings],
  );
  const weekIndex = Math.max(
    0,
    weekStarts.findLastIndex(start => start <= shownDate),
  );
  const weekStart = weekStarts[weekIndex];
  const week = useMemo(() => {
    const divisionIds = slotsByDivision.has(divisionId) ? [divisionId] : [...slotsByDivision.keys()];
    return buildWeek({ board, slotsByDivision, divisionIds, weekStart, now });
  }, [board, slotsByDivision, divisionId, weekStart, now]);

  const date = week.dates.find(candidate => candidate >= shownDate) ?? week.dates[0];
  const [first, last] = [week.dates[0] ?? weekStart, week.dates.at(-1) ?? weekStart].map(format.shortDate);
  const range = first === last ? first : t('schedule.dateRange', { first, last });
  const shownGrid = isCompact ? selectDay(week, date) : week;
  const hasSideColumn = width >= SIDE_COLUMN_MIN_WINDOW_WIDTH;
  const side = hasSideColumn && (
    <>
      {panels.alerts}
      {panels.fairness}
      {panels.extras}
    </>
  );

  return (
    <>
      {!hasSideColumn && panels.alerts}
      {!board.draftGames.length && (
        <Banner
          tone="info"
          icon="calendar-check"
          title={t('schedule.nothingLeft')}
          body={t('schedule.nothingLeftBody')}
        />
      )}
      <Stack style={isWide && styles.toolbar}>
        <WeekStepper
          title={t('schedule.weekTitle', { number: weekIndex + 1, range })}
          previous={weekStarts[weekIndex - 1]}
          next={weekStarts[weekIndex + 1]}
          onChange={onShowDate}
        />
        {board.divisions.length > 1 && (
          <DivisionFilter divisions={board.divisions} value={divisionId} onChange={setDivisionId} />
        )}
        {isCompact && date && (
          <DateRail label={t('schedule.day')} days={week.dates} value={date} onChange={onShowDate} />
        )}
      </Stack>
      <Columns side={side} sideWidth={SIDE_WIDTH}>
        {shownGrid.rows.length ? (
          <WeekGrid week={shownGrid} editor={editor} problems={problems} />
        ) : (
          <EmptyState icon="calendar-remove" title={t('schedule.noSlots')} body={t('schedule.noSlotsBody')} />
        )}
      </Columns>
      {!hasSideColumn && <Columns side={panels.extras}>{panels.fairness}</Columns>}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  pills: { maxWidth: '100%' },
  select: { width: SIDE_WIDTH },
});

export default DraftCalendar;
