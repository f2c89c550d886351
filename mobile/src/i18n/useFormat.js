import { addDays, dayOf } from '@pinnie/rules/time';
import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

const EVENING_HOUR = 17;

const PATTERNS = {
  en: { date: 'ddd, MMM D', shortDate: 'MMM D', longDate: 'dddd, MMMM D', fullDate: 'MMM D, YYYY' },
  es: { date: 'ddd D MMM', shortDate: 'D MMM', longDate: 'dddd, D [de] MMMM', fullDate: 'D MMM YYYY' },
};

function createFormat(t, language, zone) {
  const local = value => moment.tz(value, zone).locale(language);
  const as = pattern => value => local(value).format(pattern);
  const patterns = PATTERNS[language];
  const today = () => dayOf(Date.now(), zone);
  const date = value => as(local(value).isSame(Date.now(), 'year') ? patterns.date : patterns.fullDate)(value);
  const time = as('LT');

  function day(value) {
    const near = {
      [today()]: local(value).hour() >= EVENING_HOUR ? 'tonight' : 'today',
      [addDays(today(), 1)]: 'tomorrow',
      [addDays(today(), -1)]: 'yesterday',
    }[dayOf(value, zone)];
    return near ? t(`common.${near}`) : date(value);
  }

  return {
    zone,
    today,
    time,
    date,
    day,
    when: value => `${day(value)} · ${time(value)}`,
    shortDate: as(patterns.shortDate),
    longDate: as(patterns.longDate),
    fullDate: as(patterns.fullDate),
    ago: value => local(value).fromNow(),
    /** A wall-clock time, `HH:mm`. */
    clock: clock => moment.utc(clock, 'HH:mm').locale(language).format('LT'),
    /** A weekday's short name, from 0 for Sunday. */
    weekday: index => moment.localeData(language).weekdaysShort()[index],
    ordinal: place => moment.localeData(language).ordinal(place),
    number: (value, digits = 0) =>
      value == null
        ? '–'
        : value.toLocaleString(language, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
    percent: (share, digits = 0) =>
      share == null ? '–' : share.toLocaleString(language, { style: 'percent', maximumFractionDigits: digits }),
    signed: value => (value > 0 ? `+${value}` : String(value).replace('-', '−')),
    record: ({ wins, losses, ties }) => `${wins}-${losses}-${ties}`,
  };
}

/** Dates, times and numbers in the reader's language and the school's zone. A value is an instant or a `YYYY-MM-DD`. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const zone = useSelector(state => state.session.user?.school?.timezone ?? 'UTC');
  return useMemo(() => createFormat(t, i18n.language, zone), [t, i18n.language, zone]);
}
