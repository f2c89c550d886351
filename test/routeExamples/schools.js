export default {
  'GET /schools': {
    allowed: ['stranger', 'student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ stranger }) => ({ sender: stranger, query: { q: 'university' } }),
  },
};
