export default {
  'GET /me/stats': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ home }) => ({ sender: home.captain }),
  },
};
