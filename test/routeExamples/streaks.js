export default {
  'GET /me/streak': {
    allowed: ['student', 'scorekeeper', 'otherAdmin'],
    createRequest: ({ home }) => ({ sender: home.captain }),
  },
};
