import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import moment from 'moment';
import { fold } from '../text/index.js';
import { addDays } from '../time/index.js';

const DATE_ORDERS = ['monthFirst', 'dayFirst'];
const WEEKDAY_NAME = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/g;
const SPREADSHEET_EPOCH = '1899-12-30';
const FORMATS_WITHOUT_YEAR = {
  monthFirst: ['M D', 'MMM D', 'D MMM'],
  dayFirst: ['D M', 'MMM D', 'D MMM'],
};

/** Reduces a date to its numbers and a three-letter month, separated by single spaces. */
const normalizeDate = text =>
  fold(text)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(WEEKDAY_NAME, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/([a-z]{3})[a-z]+/g, '$1')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();

function parseStrictly(text, formats) {
  const parsed = moment.utc(text, formats, 'en', true);
  return parsed.isValid() && parsed.year() >= 1900 && parsed.year() < 2100 ? parsed.format('YYYY-MM-DD') : null;
}

const getDistance = (date, { firstDate, lastDate }) =>
  Math.max(0, Date.parse(firstDate) - Date.parse(date), Date.parse(date) - Date.parse(lastDate));

/** Returns `YYYY-MM-DD`, or null if `text` is no real date. A date without a year is put nearest to `season`. */
export function parseDate(text, dateOrder, season) {
  if (/^[3-6]\d{4}$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text));
  const normalized = normalizeDate(text);
  const formats = FORMATS_WITHOUT_YEAR[dateOrder];
  const fullYearFormats = formats.map(format => `${format} YYYY`);
  if (normalized.split(' ').length !== 2) {
    return parseStrictly(normalized, [
      'YYYY M D',
      'YYYY MMM D',
      ...fullYearFormats,
      ...formats.map(format => `${format} YY`),
    ]);
  }
  const years = range(parseInt(season.firstDate, 10) - 1, parseInt(season.lastDate, 10) + 2);
  const candidates = years.map(year => parseStrictly(`${normalized} ${year}`, fullYearFormats));
  return minBy(candidates.filter(Boolean), date => getDistance(date, season)) ?? null;
}

/**
 * Returns the date order that the file itself, or else the league's playing dates, prove; or null if both orders are
 * possible and give different dates.
 */
export function inferDateOrder(texts, season) {
  const readings = DATE_ORDERS.map(dateOrder => {
    const dates = texts.map(text => parseDate(text, dateOrder, season)).filter(Boolean);
    return { dateOrder, dates, isInSeason: season.isKnown && dates.every(date => getDistance(date, season) === 0) };
  });
  const [first, second] = readings;
  if (first.dates.join() === second.dates.join()) return first.dateOrder;
  if (first.dates.length !== second.dates.length)
    return (first.dates.length > second.dates.length ? first : second).dateOrder;
  return first.isInSeason === second.isInSeason ? null : readings.find(reading => reading.isInSeason).dateOrder;
}
