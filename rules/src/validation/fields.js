import * as yup from 'yup';

/** A message that the form or the server words later, in the reader's language. `key` lies under `rules.`. */
export const phrase = (key, values) => ({ key: `rules.${key}`, values });

yup.setLocale({
  mixed: {
    default: phrase('validation.invalid'),
    required: phrase('validation.required'),
    defined: phrase('validation.required'),
    notNull: phrase('validation.required'),
    oneOf: phrase('validation.choice'),
    notType: ({ type }) => phrase(type === 'number' ? 'validation.number' : 'validation.invalid'),
  },
  string: {
    min: ({ min }) => phrase('validation.tooShort', { min }),
    max: ({ max }) => phrase('validation.tooLong', { max }),
    length: ({ length }) => phrase('validation.length', { length }),
    matches: phrase('validation.invalid'),
    email: phrase('validation.email'),
  },
  number: {
    min: ({ min }) => phrase('validation.tooSmall', { min }),
    max: ({ max }) => phrase('validation.tooLarge', { max }),
    integer: phrase('validation.whole'),
  },
  array: {
    min: ({ min }) => phrase('validation.tooFew', { min }),
    max: ({ max }) => phrase('validation.tooMany', { max }),
  },
});

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DAY_PATTERN = /^(19|20)\d\d-\d\d-\d\d$/;
const TIME_WITH_OFFSET = /^T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const isDay = value => DAY_PATTERN.test(value) && Boolean(new Date(value).toJSON()?.startsWith(value));
const isInstant = value =>
  isDay(value.slice(0, 10)) && TIME_WITH_OFFSET.test(value.slice(10)) && !Number.isNaN(Date.parse(value));
const unlessAbsent = test => value => value == null || test(value);
const blankAsNull = (value, typed) => (typeof typed === 'string' && typed.trim() === '' ? null : value);

export const record = fields => yup.object(fields);
export const flag = () => yup.boolean();
export const choice = values => yup.string().oneOf(values);
export const listOf = (item, max) => yup.array(item.required()).max(max);
export const id = () => yup.string().matches(ID_PATTERN);

/** Text that may run over several lines. */
export const paragraph = max =>
  yup
    .string()
    .trim()
    .max(max)
    .test(unlessAbsent(value => !value.includes('\0')));

/** One line of text; line breaks and runs of spaces become one space. */
export const line = max =>
  paragraph(max).transform(value => (typeof value === 'string' ? value.replace(/\s+/g, ' ') : value));

export const emailAddress = () => line(254).lowercase().email();
export const decimal = (min, max) => yup.number().transform(blankAsNull).min(min).max(max);
export const whole = (min, max) => decimal(min, max).integer();

/** A calendar day, `YYYY-MM-DD`. */
export const day = () => yup.string().test('day', phrase('validation.day'), unlessAbsent(isDay));

/** A wall-clock time, `HH:mm`. */
export const clockTime = () =>
  yup.string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: phrase('validation.time') });

/** An ISO 8601 time with its offset. It stays a string. */
export const instant = () => yup.string().test('instant', phrase('validation.instant'), unlessAbsent(isInstant));

/** An object with any keys, at most `max` of them, whose values all follow `value`. */
export const mapOf = (value, max) =>
  yup.lazy(given => {
    const keys = Object.keys(given ?? {});
    return keys.length > max
      ? yup.mixed().test('size', phrase('validation.tooMany', { max }), () => false)
      : yup.object(Object.fromEntries(keys.map(key => [key, value.required()]))).default({});
  });

/** Adds to a day, time or instant field the rule that it follows a sibling field. */
export const after = (field, sibling, { orSame = false } = {}) =>
  field.test('after', phrase('validation.after'), (value, { parent }) => {
    if (typeof value !== 'string' || typeof parent[sibling] !== 'string') return true;
    const [start, end] = [parent[sibling], value].map(text => (text.includes('T') ? Date.parse(text) : text));
    return orSame ? end >= start : end > start;
  });
