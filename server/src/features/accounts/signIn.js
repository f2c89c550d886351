import { fold } from '@pinnie/rules/text';
import { againstRule, noSession } from '../../platform/errors.js';
import { countTry, forgetTries } from '../../platform/rateLimit.js';
import { endSessions, rotateSession, startSession } from '../../platform/sessions.js';
import { inTransaction } from '../../platform/transaction.js';
import { countCodeGuess, spendCode } from './codes.js';
import { findByEmail, loadUser, updateUser } from './queries.js';

export const PASSWORD_GUESSES = { name: 'passwordGuesses', max: 10, minutes: 15 };

const withUser = async (ctx, tokens) => ({ ...tokens, user: await loadUser(ctx.db, tokens.userId) });

/** What every way of signing in ends with. */
export const openSession = async (ctx, userId) => withUser(ctx, await startSession(ctx, userId));

export const refresh = async (ctx, { refreshToken }) => withUser(ctx, await rotateSession(ctx, refreshToken));

/** Gives the new user, or undefined when the address already has an account. */
export const insertUser = (ctx, fields) =>
  ctx.db
    .insertInto('users')
    .values({ ...fields, searchName: fold(fields.displayName), createdAt: ctx.now })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

/** The address's owner has proved it from outside a session. Whoever signed up with it before may be a stranger. */
export async function claimAddress(ctx, user) {
  if (user.emailProvedAt) return;
  await updateUser(ctx.db, user.id, { emailProvedAt: ctx.now, passwordHash: null });
  await endSessions(ctx, user.id);
  await ctx.announce('addressClaimed', { userId: user.id });
}

export async function signUp(outer, { password, ...profile }) {
  const passwordHash = await outer.parts.passwords.hash(password);
  return inTransaction(outer, async ctx => {
    const user = await insertUser(ctx, { ...profile, passwordHash });
    if (!user) throw againstRule('accounts.addressTaken', { field: 'email' });
    return openSession(ctx, user.id);
  });
}

export async function signIn(outer, { email, password }) {
  await countTry(outer.parts, PASSWORD_GUESSES, email);
  const user = await findByEmail(outer.db, email);
  if (!(await outer.parts.passwords.matches(password, user?.passwordHash))) throw noSession('accounts.wrongPassword');
  return inTransaction(outer, async ctx => {
    // A reset may have ended this password while it was being checked.
    const current = await ctx.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirst();
    if (current?.passwordHash !== user.passwordHash) throw noSession('accounts.wrongPassword');
    await forgetTries(ctx, PASSWORD_GUESSES, email);
    return openSession(ctx, user.id);
  });
}

export async function signInByCode(outer, { email, code }) {
  await countCodeGuess(outer, email);
  return inTransaction(outer, async ctx => {
    const user = await spendCode(ctx, email, code);
    await claimAddress(ctx, user);
    return openSession(ctx, user.id);
  });
}

export async function resetPassword(outer, { email, code, password }) {
  await countCodeGuess(outer, email);
  const passwordHash = await outer.parts.passwords.hash(password);
  return inTransaction(outer, async ctx => {
    const user = await spendCode(ctx, email, code);
    await claimAddress(ctx, user);
    await updateUser(ctx.db, user.id, { passwordHash });
    await endSessions(ctx, user.id);
    await forgetTries(ctx, PASSWORD_GUESSES, email);
    return openSession(ctx, user.id);
  });
}
