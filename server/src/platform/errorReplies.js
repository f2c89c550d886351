import mapValues from 'lodash/mapValues.js';
import { InvalidInput, Refusal } from './errors.js';

const TRANSIENT_DATABASE_ERROR =
  /^(08|40P01|57P|53300|ECONN|EPIPE)|Connection terminated|timeout exceeded|not queryable/;

function asRefusal(error, constraints) {
  if (error instanceof Refusal) return error;
  if (constraints[error.constraint]) return new Refusal(409, constraints[error.constraint]);
  // SQLSTATE: unique, foreign key and exclusion violations, then the class of values that PostgreSQL cannot read.
  if (['23505', '23503', '23P01'].includes(error.code)) return new Refusal(409, 'errors.changedMeanwhile');
  if (/^22...$/.test(error.code)) return new Refusal(400, 'errors.unreadable');
  if (error.statusCode === 413) return new Refusal(413, 'errors.tooLarge');
  if (error.statusCode === 404) return new Refusal(404, 'errors.notFound');
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal(400, 'errors.unreadable');
  if (TRANSIENT_DATABASE_ERROR.test(error.code ?? error.message)) return new Refusal(503, 'errors.unavailable');
  return new Refusal(500, 'errors.unexpected');
}

/** Turns anything thrown into `{ status, body }`, worded by `t`. */
export function errorReply(error, t, constraints) {
  if (error instanceof InvalidInput) {
    const fields = mapValues(error.problems, problem => t(problem.key ?? 'rules.validation.invalid', problem.values));
    const [path, problem] = Object.entries(fields)[0];
    return { status: 400, body: { code: 'errors.invalid', message: path ? `${path}: ${problem}` : problem, fields } };
  }
  const { status, code, field, values } = asRefusal(error, constraints);
  const message = t(code, values);
  return { status, body: { code, message, ...(field && { fields: { [field]: message } }) } };
}
