/** A request that is turned down. `code` is also the key of its message. `field` puts that message under a form's field. */
export class Refusal extends Error {
  constructor(status, code, { field, ...values } = {}) {
    super(code);
    Object.assign(this, { status, code, field, values });
  }
}

/** Input that fails its schema. `problems` holds a phrase for each path. */
export class InvalidInput extends Error {
  constructor(problems) {
    super(`Invalid input: ${JSON.stringify(problems)}`);
    this.problems = problems;
  }
}

export const badInput = (code, values) => new Refusal(400, code, values);
export const noSession = (code = 'errors.noSession') => new Refusal(401, code);
export const notAllowed = (code = 'errors.notAllowed', values) => new Refusal(403, code, values);
export const notFound = (code = 'errors.notFound', values) => new Refusal(404, code, values);
export const againstRule = (code, values) => new Refusal(409, code, values);
export const tooLarge = (code = 'errors.tooLarge', values) => new Refusal(413, code, values);
export const tooOften = (code = 'errors.tooOften', values) => new Refusal(429, code, values);

/** The first row of a query, or a 404. */
export const firstOr404 = query => query.executeTakeFirstOrThrow(() => notFound());
