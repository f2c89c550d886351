import { choice, id, line, record } from '@pinnie/rules/validation';
import { bool, text } from '../../platform/reply.js';
import { sessionReply } from '../accounts/replies.js';
import { finishSignIn, getAppReturnUrl, startSignIn } from './signIn.js';

const state = line(200);
const code = line(4096);
const iss = line(1000);

// These routes call the provider, so they hold no transaction open.
export default [
  {
    method: 'POST',
    url: '/auth/sso',
    access: 'public',
    mode: 'plain',
    body: record({ schoolId: id().required(), platform: choice(['web', 'native']).default('web') }),
    reply: { url: text, state: text, codeVerifier: text },
    run: (ctx, { body }) => startSignIn(ctx, body),
  },
  {
    method: 'GET',
    url: '/auth/sso/callback',
    access: 'public',
    query: record({ state, code, iss, error: line(200) }),
    redirect: true,
    run: (ctx, { query }) => getAppReturnUrl(ctx, query),
  },
  {
    method: 'POST',
    url: '/auth/sso/finish',
    access: 'public',
    mode: 'plain',
    body: record({ state: state.required(), code: code.required(), iss, codeVerifier: line(200).required() }),
    reply: { ...sessionReply, isNewAccount: bool },
    run: (ctx, { body }) => finishSignIn(ctx, body),
  },
];
