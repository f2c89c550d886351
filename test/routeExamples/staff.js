export default {
  'GET /staff': { allowed: ['otherAdmin'], createRequest: ({ campus }) => ({ sender: campus.admin }) },
  'PUT /staff/:userId': {
    allowed: [],
    createRequest: ({ campus }) => ({
      sender: campus.admin,
      params: { userId: campus.admin.id },
      body: { role: 'admin' },
    }),
  },
  'DELETE /staff/:userId': {
    allowed: [],
    createRequest: ({ campus, home }) => ({ sender: campus.admin, params: { userId: home.captain.id } }),
  },
};
