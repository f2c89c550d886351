export default {
  'GET /divisions/:id/standings': {
    allowed: ['student', 'scorekeeper'],
    createRequest: ({ home }) => ({ sender: home.captain, params: { id: home.divisionId } }),
  },
};
