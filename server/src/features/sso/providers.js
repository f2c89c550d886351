import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { fold } from '@pinnie/rules/text';
import { notFound } from '../../platform/errors.js';
import { keyedHash } from '../../platform/secrets.js';
import { SetupError } from '../../platform/settings.js';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;

const deriveKey = settings => Buffer.from(keyedHash(settings, 'sso', 'client secret key'), 'base64url');

function encryptSecret(settings, secret) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(settings), iv);
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return [iv, ciphertext, cipher.getAuthTag()].map(bytes => bytes.toString('base64url')).join('.');
}

function decryptSecret(settings, encrypted) {
  const [iv, ciphertext, authTag] = encrypted.split('.').map(text => Buffer.from(text, 'base64url'));
  const decipher = createDecipheriv(CIPHER, deriveKey(settings), iv).setAuthTag(authTag);
  try {
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch (cause) {
    throw new Error('Cannot decrypt an SSO client secret with this TOKEN_SECRET; run school:sso again', { cause });
  }
}

export const getRedirectUri = settings => `${settings.publicUrl}/api/auth/sso/callback`;

/** Returns `{ issuer, clientId, clientSecret, schoolName, domains }` for `schoolId`, or throws a 404. */
export async function loadProvider(ctx, schoolId) {
  const { encryptedClientSecret, ...provider } = await ctx.db
    .selectFrom('ssoProviders as p')
    .innerJoin('schools as s', 's.id', 'p.schoolId')
    .select(['p.issuer', 'p.clientId', 'p.encryptedClientSecret', 's.name as schoolName', 's.domains'])
    .where('p.schoolId', '=', schoolId)
    .executeTakeFirstOrThrow(() => notFound('sso.notConfigured'));
  return { ...provider, clientSecret: decryptSecret(ctx.parts.settings, encryptedClientSecret) };
}

const loadSchoolByName = (ctx, name) =>
  ctx.db
    .selectFrom('schools')
    .selectAll()
    .where('searchName', '=', fold(name))
    .executeTakeFirstOrThrow(() => new SetupError(`No school is named "${name}".`));

/** Verifies the issuer by discovery, then stores or replaces the provider of the school named `schoolName`. */
export async function saveProvider(ctx, schoolName, { issuer, clientId, clientSecret, domains: addedDomains = [] }) {
  const school = await loadSchoolByName(ctx, schoolName);
  const domains = [...new Set([...school.domains, ...addedDomains])];
  if (!domains.length) throw new SetupError(`${school.name} has no email domains. Pass --domain at least once.`);
  await ctx.parts.oidc.discover({ issuer, clientId, clientSecret }).catch(error => {
    throw new SetupError(`OpenID Connect discovery failed for issuer ${issuer}: ${error.message}`);
  });

  const columns = { issuer, clientId, encryptedClientSecret: encryptSecret(ctx.parts.settings, clientSecret) };
  await ctx.db.updateTable('schools').set({ domains }).where('id', '=', school.id).execute();
  await ctx.db
    .insertInto('ssoProviders')
    .values({ schoolId: school.id, ...columns })
    .onConflict(conflict => conflict.column('schoolId').doUpdateSet(columns))
    .execute();
}

export async function removeProvider(ctx, schoolName) {
  const school = await loadSchoolByName(ctx, schoolName);
  await ctx.db.deleteFrom('ssoProviders').where('schoolId', '=', school.id).execute();
}
