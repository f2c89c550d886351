import { INVITE_ALPHABET } from '@pinnie/rules/teams';
import { addMinutes } from '@pinnie/rules/time';
import { badInput } from '../../platform/errors.js';
import { translatorFor } from '../../platform/language.js';
import { countTry, forgetTries } from '../../platform/rateLimit.js';
import { keyedHash, randomCode } from '../../platform/secrets.js';
import { findByEmail } from './queries.js';

const EMAILED = { alphabet: '0123456789', length: 8, minutes: 15 };
const FROM_OPERATOR = { alphabet: INVITE_ALPHABET, length: 12, minutes: 7 * 24 * 60 };

const REQUESTS = { name: 'codeRequests', max: 5, minutes: 15 };
const GUESSES = { name: 'codeGuesses', max: 5, minutes: 15 };

const hashOf = (parts, userId, code) => keyedHash(parts.settings, 'code', `${userId} ${code}`);

/** Makes a single-use code, in place of the person's last one. Only its hash is stored. */
export async function issueCode({ db, parts, now }, userId, { fromOperator = false } = {}) {
  const { alphabet, length, minutes } = fromOperator ? FROM_OPERATOR : EMAILED;
  const code = randomCode(alphabet, length);
  const fresh = { codeHash: hashOf(parts, userId, code), expiresAt: addMinutes(now, minutes) };
  await db
    .insertInto('emailCodes')
    .values({ userId, fromOperator, ...fresh })
    .onConflict(conflict => conflict.columns(['userId', 'fromOperator']).doUpdateSet(fresh))
    .execute();
  return code;
}

/** Does the same work and gives the same reply whether or not the address has an account. */
export async function requestCode(ctx, email) {
  await countTry(ctx.parts, REQUESTS, email);
  const user = await findByEmail(ctx.db, email);
  await ctx.enqueue('mailCode', { userId: user?.id ?? null });
}

/** The code is made here, and not in the request, so that it never lies in the job queue. */
export async function mailCode(parts, { userId }) {
  const user = await parts.db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  const code = await issueCode({ db: parts.db, parts, now: parts.clock.now() }, userId);
  const t = translatorFor(user.language);
  await parts.mailer
    .send({
      to: user.email,
      subject: t('accounts.codeSubject'),
      text: t('accounts.codeBody', { code, minutes: EMAILED.minutes }),
    })
    .catch(error => {
      // The queue stores a failure's message, and a mail server's can quote the address.
      throw new Error(`A sign-in code was not mailed: ${error.responseCode ?? error.code}`);
    });
}

/** Call before the transaction that calls `spendCode`. */
export const countCodeGuess = (ctx, email) => countTry(ctx.parts, GUESSES, email);

/** Uses up a code and gives its user, or refuses it. */
export async function spendCode(ctx, email, code) {
  const user = await findByEmail(ctx.db, email);
  const spent =
    user &&
    (await ctx.db
      .deleteFrom('emailCodes')
      .where('userId', '=', user.id)
      .where('codeHash', '=', hashOf(ctx.parts, user.id, code.replaceAll(' ', '')))
      .where('expiresAt', '>', ctx.now)
      .returning('userId')
      .executeTakeFirst());
  if (!spent) throw badInput('accounts.wrongCode', { field: 'code' });
  await forgetTries(ctx, GUESSES, email);
  return user;
}
