const createAdminRequest = ({ campus }) => ({ sender: campus.admin });

export default {
  'GET /admin/tonight': { allowed: ['otherAdmin'], createRequest: createAdminRequest },
  'GET /admin/tasks': { allowed: ['otherAdmin'], createRequest: createAdminRequest },
  'GET /admin/search': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, query: { q: 'net gains' } }),
  },
};
