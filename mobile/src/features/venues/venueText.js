import { t } from 'i18next';
import sortBy from 'lodash/sortBy';

const MIN_RANGE_LENGTH = 3;

/** Formats weekday numbers as "Mon–Thu" if they are consecutive, and otherwise as a list. */
export function formatWeekdays(weekdays, format) {
  const sorted = sortBy(weekdays);
  const isRange = sorted.length >= MIN_RANGE_LENGTH && sorted.at(-1) - sorted[0] === sorted.length - 1;
  return isRange
    ? `${format.weekday(sorted[0])}–${format.weekday(sorted.at(-1))}`
    : sorted.map(format.weekday).join(', ');
}

export function formatHours({ fromTime, toTime }, format) {
  const [from, to] = [fromTime, toTime].map(clock => clock && format.clock(clock));
  if (from && to) return t('venues.range', { from, to });
  if (from) return t('venues.afterTime', { from });
  return to ? t('venues.beforeTime', { to }) : t('venues.allDay');
}

export function formatClosedDates({ firstDate, lastDate }, format) {
  const isOneDay = !lastDate || lastDate === firstDate;
  return isOneDay
    ? format.date(firstDate)
    : t('venues.range', { from: format.shortDate(firstDate), to: format.shortDate(lastDate) });
}
