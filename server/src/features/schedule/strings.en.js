export default {
  datesPassed: 'Choose a date that has not passed',
  leagueComplete: '{{league}} is complete, so it takes no more games',
  tooFewTeams: 'A division needs at least two teams with enough players',
  tooManyGames: 'One draft holds up to {{games, number}} games. Choose fewer leagues or set a cap on games.',
  tooManySlots: 'That makes more than {{slots, number}} time slots. Choose fewer dates, hours or venues.',
  notReady: 'The draft is not ready yet',
  staleVersion: 'The draft was changed on another device. Check it and try again.',
  nothingToPublish: 'The draft has no games to publish',
  hasProblems_one: 'Nothing was published, because 1 game no longer works. {{when}}: {{problem}}.',
  hasProblems_other:
    'Nothing was published, because {{count}} games no longer work. The first is {{when}}: {{problem}}.',
  log: {
    published_one: '{{actor}} published 1 game for {{leagues}}',
    published_other: '{{actor}} published {{count}} games for {{leagues}}',
  },
};
