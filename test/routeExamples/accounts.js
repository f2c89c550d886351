import { PASSWORD, unique } from '../support/campus.js';

const ANY_ACCOUNT = ['student', 'scorekeeper', 'otherAdmin'];
const ANYONE = ['stranger', ...ANY_ACCOUNT];
const WRONG_CODE = '00000000';

/** `getBody(student)` receives a new student, and returns the body that a stranger sends. */
const createPublicExample = getBody => ({
  allowed: ANYONE,
  createRequest: async ({ campus, stranger }) => ({ sender: stranger, body: getBody(await campus.student()) }),
});

const createAccountExample = body => ({
  allowed: ANY_ACCOUNT,
  createRequest: async ({ campus }) => ({ sender: await campus.student(), body }),
});

export default {
  'POST /auth/signup': createPublicExample(() => ({
    email: `new-${unique()}@example.edu`,
    password: PASSWORD,
    displayName: 'Noor Haddad',
  })),
  'POST /auth/login': createPublicExample(({ email, password }) => ({ email, password })),
  'POST /auth/refresh': createPublicExample(({ session }) => ({ refreshToken: session.refreshToken })),
  'POST /auth/logout': createPublicExample(({ session }) => ({ refreshToken: session.refreshToken })),
  'POST /auth/code': createPublicExample(({ email }) => ({ email })),
  'POST /auth/code/login': {
    ...createPublicExample(({ email }) => ({ email, code: WRONG_CODE })),
    expectedStatus: 400,
  },
  'POST /auth/reset': {
    ...createPublicExample(({ email }) => ({ email, code: WRONG_CODE, password: PASSWORD })),
    expectedStatus: 400,
  },
  'GET /me': createAccountExample(),
  'PATCH /me': createAccountExample({ displayName: 'Noor Haddad', emailOptIn: true, mutedAlerts: ['nudge'] }),
  'DELETE /me': createAccountExample(),
  'PUT /me/password': createAccountExample({ currentPassword: PASSWORD, password: PASSWORD }),
  'POST /me/email/code': createAccountExample(),
  'POST /me/email/proof': { ...createAccountExample({ code: WRONG_CODE }), expectedStatus: 400 },
};
