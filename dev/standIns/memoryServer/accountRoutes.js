import { randomUUID } from 'node:crypto';
import { profileSchema, refreshSchema, signInSchema, signUpSchema } from '@pinnie/rules/accounts';
import pull from 'lodash/pull.js';
import { againstRule, noSession, notFound } from '../../../server/src/platform/errors.js';
import { USER_DEFAULTS, insertRecord } from './state.js';

function getProfile({ state, user }) {
  const { password, ...profile } = user;
  return { ...profile, school: user.schoolId && state.school };
}

function createSession(state, user) {
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
  state.userByAccessToken.set(accessToken, user);
  state.userByRefreshToken.set(refreshToken, user);
  return { accessToken, refreshToken, user: getProfile({ state, user }) };
}

function signUp({ state, body }) {
  if (state.users.some(({ email }) => email === body.email)) throw againstRule('accounts.addressTaken');
  return createSession(state, insertRecord(state.users, { ...USER_DEFAULTS, ...body }));
}

function signIn({ state, body }) {
  const user = state.users.find(({ email, password }) => email === body.email && password === body.password);
  if (!user) throw noSession('accounts.wrongPassword');
  return createSession(state, user);
}

function refreshSession({ state, body }) {
  const user = state.userByRefreshToken.get(body.refreshToken);
  if (!state.users.includes(user)) throw noSession();
  state.userByRefreshToken.delete(body.refreshToken);
  return createSession(state, user);
}

/** The stand-in's school has no identity provider. */
function rejectSingleSignOn() {
  throw notFound('sso.notConfigured');
}

const updateProfile = ({ state, user, body }) => getProfile({ state, user: Object.assign(user, body) });

function deleteAccount({ state, user }) {
  const blockingTeam = state.teams.find(team => team.captainId === user.id && team.memberIds.length > 1);
  if (blockingTeam) throw againstRule('teams.transferBeforeLeaving', { teams: blockingTeam.name });
  for (const team of state.teams) pull(team.memberIds, user.id);
  pull(state.users, user);
}

export const accountRoutes = {
  'POST /auth/signup': { access: 'public', schema: signUpSchema, status: 201, handle: signUp },
  'POST /auth/login': { access: 'public', schema: signInSchema, handle: signIn },
  'POST /auth/refresh': { access: 'public', schema: refreshSchema, handle: refreshSession },
  'POST /auth/sso': { access: 'public', handle: rejectSingleSignOn },
  'GET /me': { handle: getProfile },
  'PATCH /me': { schema: profileSchema, handle: updateProfile },
  'DELETE /me': { status: 204, handle: deleteAccount },
};
