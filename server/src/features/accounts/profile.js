import { fold } from '@pinnie/rules/text';
import { inTransaction } from '../../platform/transaction.js';
import { joinSchool } from '../schools/joinSchool.js';
import { countCodeGuess, requestCode, spendCode } from './codes.js';
import { loadUser, updateUser } from './queries.js';

export async function updateProfile(ctx, { schoolId, ...fields }) {
  const userId = ctx.user.id;
  if (schoolId) await joinSchool(ctx, userId, schoolId);
  if (Object.keys(fields).length) {
    await updateUser(ctx.db, userId, {
      ...fields,
      ...(fields.displayName && { searchName: fold(fields.displayName) }),
    });
  }
  if (ctx.school) ctx.changed(`player:${userId}`);
  ctx.changedFor([userId], 'me');
  return loadUser(ctx.db, userId);
}

export const requestProofCode = async ctx => requestCode(ctx, (await loadUser(ctx.db, ctx.user.id)).email);

/** Someone who has both the session and the code owns both, so the password stays. */
export async function proveAddress(outer, { code }) {
  const { email } = await loadUser(outer.db, outer.user.id);
  await countCodeGuess(outer, email);
  return inTransaction(outer, async ctx => {
    const user = await spendCode(ctx, email, code);
    await updateUser(ctx.db, user.id, { emailProvedAt: user.emailProvedAt ?? ctx.now });
    ctx.changedFor([user.id], 'me');
    return loadUser(ctx.db, user.id);
  });
}
