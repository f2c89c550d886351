import {
  codeRequestSchema,
  codeSignInSchema,
  passwordChangeSchema,
  profileSchema,
  proofSchema,
  refreshSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@pinnie/rules/accounts';
import { endSession } from '../../platform/sessions.js';
import { changePassword } from './changePassword.js';
import { requestCode } from './codes.js';
import { deleteAccount } from './deleteAccount.js';
import { proveAddress, requestProofCode, updateProfile } from './profile.js';
import { loadUser } from './queries.js';
import { sessionReply, userReply } from './replies.js';
import { refresh, resetPassword, signIn, signInByCode, signUp } from './signIn.js';

// These hash a password or count a guess first, and open their own transaction after it.
const entrance = (url, body, enter) => ({
  method: 'POST',
  url,
  access: 'public',
  mode: 'plain',
  body,
  reply: sessionReply,
  run: (ctx, input) => enter(ctx, input.body),
});

export default [
  { ...entrance('/auth/signup', signUpSchema, signUp), status: 201 },
  entrance('/auth/login', signInSchema, signIn),
  entrance('/auth/code/login', codeSignInSchema, signInByCode),
  entrance('/auth/reset', resetSchema, resetPassword),
  entrance('/auth/refresh', refreshSchema, refresh),
  {
    method: 'POST',
    url: '/auth/code',
    access: 'public',
    mode: 'plain',
    body: codeRequestSchema,
    run: (ctx, { body }) => requestCode(ctx, body.email),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    access: 'public',
    body: refreshSchema,
    run: (ctx, { body }) => endSession(ctx, body.refreshToken),
  },
  { method: 'GET', url: '/me', access: 'account', reply: userReply, run: ctx => loadUser(ctx.db, ctx.user.id) },
  {
    method: 'PATCH',
    url: '/me',
    access: 'account',
    body: profileSchema,
    reply: userReply,
    run: (ctx, { body }) => updateProfile(ctx, body),
  },
  { method: 'DELETE', url: '/me', access: 'account', run: deleteAccount },
  {
    method: 'PUT',
    url: '/me/password',
    access: 'account',
    mode: 'plain',
    body: passwordChangeSchema,
    reply: userReply,
    run: (ctx, { body }) => changePassword(ctx, body),
  },
  { method: 'POST', url: '/me/email/code', access: 'account', mode: 'plain', run: requestProofCode },
  {
    method: 'POST',
    url: '/me/email/proof',
    access: 'account',
    mode: 'plain',
    body: proofSchema,
    reply: userReply,
    run: (ctx, { body }) => proveAddress(ctx, body),
  },
];
