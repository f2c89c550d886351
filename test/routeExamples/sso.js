const ANYONE = ['stranger', 'student', 'scorekeeper', 'otherAdmin'];

export default {
  'POST /auth/sso': {
    allowed: ANYONE,
    expectedStatus: 404,
    createRequest: ({ campus, stranger }) => ({
      sender: stranger,
      body: { schoolId: campus.school.id, platform: 'web' },
    }),
  },
  'GET /auth/sso/callback': {
    allowed: ANYONE,
    expectedStatus: 302,
    createRequest: ({ stranger }) => ({ sender: stranger, query: { state: 'unknown', code: 'unknown' } }),
  },
  'POST /auth/sso/finish': {
    allowed: ANYONE,
    expectedStatus: 400,
    createRequest: ({ stranger }) => ({
      sender: stranger,
      body: { state: 'unknown', code: 'unknown', codeVerifier: 'unknown' },
    }),
  },
};
