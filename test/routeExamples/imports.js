import { createUpload } from '../support/scheduling.js';

const importExample = {
  allowed: [],
  createRequest: ({ campus, league, home, away }) => ({
    sender: campus.admin,
    body: {
      leagueId: league.id,
      file: createUpload(`Date,Time,Home,Away\n2040-02-02,19:00,${home.name},${away.name}\n`),
      columns: { date: 0 },
      corrections: [{ line: 2, time: '20:00' }],
      excludedLines: [3],
    },
  }),
};

const exportExample = {
  allowed: ['student', 'scorekeeper'],
  createRequest: ({ campus, league }) => ({
    sender: campus.admin,
    params: { id: league.id },
    query: { divisionId: league.divisionId },
  }),
};

export default {
  'POST /schedule/import/preview': importExample,
  'POST /schedule/import': importExample,
  'GET /leagues/:id/schedule': exportExample,
  'GET /leagues/:id/schedule.csv': exportExample,
};
