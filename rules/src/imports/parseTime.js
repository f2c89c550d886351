import { formatClock } from '../time/index.js';
import { MINUTES_PER_DAY } from '../venues/index.js';

const CLOCK_TIME = /^(\d{1,2})(?:[:.h]?(\d\d))?(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?\s*(?:m\.?)?)?$/i;
const DAY_FRACTION = /^0[.,]\d+$/;
const TRAILING_TIME = /^(.*?\d)(?:T|,? (?:at |@ )?)(\d{1,2}(?::\d\d.*|\s?[ap]\.?m\.?))$/i;

/** Splits a cell such as "2/16/2027 7:00 PM" into its date and its time. The time is empty if the cell has none. */
export const splitDateTime = text => text.match(TRAILING_TIME)?.slice(1) ?? [text, ''];

/** Whether `text` could be in the morning or the evening, as "7:00" could and "07:00" could not. */
export function needsMeridiem(text) {
  const match = text.match(CLOCK_TIME);
  return Boolean(match) && !match[3] && /^([1-9]|1[01])$/.test(match[1]);
}

/** Returns 'am' if `texts` are on a 24-hour clock or need no meridiem, and null if they are ambiguous. */
export function inferMeridiem(texts) {
  const uses24Hours = texts.some(text => Number(text.match(CLOCK_TIME)?.[1]) > 12);
  return uses24Hours || !texts.some(needsMeridiem) ? 'am' : null;
}

/** Returns `HH:mm`, or null if `text` is no time of day. `meridiem` applies where `needsMeridiem(text)`. */
export function parseTime(text, meridiem) {
  if (DAY_FRACTION.test(text))
    return formatClock(Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY) % MINUTES_PER_DAY);
  const match = text.match(CLOCK_TIME);
  if (!match) return null;
  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  const letter = needsMeridiem(text) ? meridiem[0] : match[3]?.toLowerCase();
  if (minute > 59 || hour > (letter ? 12 : 23)) return null;
  const hourOfDay = letter ? (hour % 12) + (letter === 'p' ? 12 : 0) : hour;
  return formatClock(60 * hourOfDay + minute);
}
