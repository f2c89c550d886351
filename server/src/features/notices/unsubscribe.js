import { timingSafeEqual } from 'node:crypto';
import { notFound } from '../../platform/errors.js';
import { keyedHash } from '../../platform/secrets.js';
import { updateUser } from '../accounts/queries.js';

export const unsubscribeToken = (settings, userId) => `${userId}.${keyedHash(settings, 'unsubscribe', userId)}`;

export async function unsubscribe(ctx, token) {
  const [userId] = token.split('.');
  const [given, expected] = [token, unsubscribeToken(ctx.parts.settings, userId)].map(text => Buffer.from(text));
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    throw notFound('notices.badUnsubscribeLink');
  await updateUser(ctx.db, userId, { emailOptIn: false });
  ctx.changedFor([userId], 'me');
}
