export default {
  'GET /admin/log': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, query: { q: 'added' } }),
  },
};
