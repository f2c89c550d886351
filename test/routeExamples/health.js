export default {
  'GET /health': {
    allowed: ['stranger', 'student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ stranger }) => ({ sender: stranger }),
  },
};
