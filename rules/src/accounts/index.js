import { ALERT_SWITCHES } from '../notices/index.js';
import { PINNIE_COLORS } from '../teams/index.js';
import { choice, emailAddress, flag, id, line, listOf, phrase, record, whole } from '../validation/index.js';
import { string } from 'yup';

export const LANGUAGES = ['en', 'es'];

const BCRYPT_BYTES = 72;

export const newPassword = () =>
  string()
    .required()
    .min(8)
    .test(
      'fits',
      phrase('accounts.passwordTooLong'),
      value => new TextEncoder().encode(value ?? '').length <= BCRYPT_BYTES,
    );
export const typedPassword = () => string().required().max(200);

const email = emailAddress().required();
const code = line(40).uppercase().required();

export const signUpSchema = record({
  email,
  password: newPassword(),
  displayName: line(60).required(),
  emailOptIn: flag().default(false),
  language: choice(LANGUAGES).default('en'),
});

/** The screen wants an answer about email, where a script may leave it out. */
export const signUpFormSchema = signUpSchema.shape({ emailOptIn: flag().required(phrase('accounts.chooseEmail')) });

export const signInSchema = record({ email, password: typedPassword() });
export const refreshSchema = record({ refreshToken: line(200).required() });
export const codeRequestSchema = record({ email });
export const codeSignInSchema = record({ email, code });
export const resetSchema = record({ email, code, password: newPassword() });
export const proofSchema = record({ code });

export const displayNameSchema = signUpSchema.pick(['displayName']);

/** `currentPassword` is empty for an account that has no password yet. */
export const passwordChangeSchema = record({ currentPassword: string().max(200).default(''), password: newPassword() });

export const profileSchema = record({
  schoolId: id(),
  displayName: line(60).min(1, phrase('validation.required')),
  emailOptIn: flag(),
  language: choice(LANGUAGES),
  pushToken: line(200).nullable(),
  jerseyNumber: whole(0, 99),
  jerseyColor: choice(PINNIE_COLORS),
  cardPrivate: flag(),
  mutedAlerts: listOf(choice(ALERT_SWITCHES), ALERT_SWITCHES.length),
});

/** Whether an address lies in one of a school's domains, or in a subdomain of one. */
export function inDomains(address, domains) {
  const host = address.slice(address.lastIndexOf('@') + 1);
  return domains.some(domain => host === domain || host.endsWith(`.${domain}`));
}
