export default {
  'GET /me/play': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ home }) => ({ sender: home.captain }),
  },
};
