import { ValidationError } from 'yup';
import { phrase } from './fields.js';

/** Gives `{ value }` with unknown fields dropped, or `{ problems }`: the first phrase for each path. */
export function check(schema, input) {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true }) };
  } catch (error) {
    // yup's transforms throw a TypeError on a value of the wrong JSON type, such as `trim()` on an array.
    if (error instanceof TypeError) return { problems: { '': phrase('validation.invalid') } };
    if (!ValidationError.isError(error)) throw error;
    const found = error.inner.length ? error.inner : [error];
    const problems = {};
    for (const { path, errors } of found) problems[path ?? ''] ??= errors[0];
    return { problems };
  }
}
