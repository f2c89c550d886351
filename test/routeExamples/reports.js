export default {
  'GET /reports': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, query: { sport: 'basketball' } }),
  },
  'GET /reports/export': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus, league }) => ({
      sender: campus.admin,
      query: { table: 'sports', season: league.season },
    }),
  },
};
