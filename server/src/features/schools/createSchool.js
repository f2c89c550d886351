import { fold } from '@pinnie/rules/text';
import startCase from 'lodash/startCase.js';
import { SetupError } from '../../platform/settings.js';
import { issueCode } from '../accounts/codes.js';
import { findByEmail } from '../accounts/queries.js';
import { claimAddress, insertUser } from '../accounts/signIn.js';
import { enroll } from './joinSchool.js';

/** Creates a school with its first admin, for whose address the operator vouches. Gives the code that sets a password. */
export async function createSchool(ctx, { adminEmail: email, ...fields }) {
  const school = await ctx.db
    .insertInto('schools')
    .values({ ...fields, searchName: fold(fields.name) })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!school) throw new SetupError(`A school named ${fields.name} already exists.`);

  const displayName = startCase(email.split('@')[0]).slice(0, 60);
  const admin = (await insertUser(ctx, { email, displayName })) ?? (await findByEmail(ctx.db, email));
  if (admin.schoolId) throw new SetupError(`${email} already belongs to a school. Name another admin.`);
  await claimAddress(ctx, admin);
  await enroll(ctx, admin, school.id, 'admin');
  return { school, adminId: admin.id, code: await issueCode(ctx, admin.id, { fromOperator: true }) };
}
