export default {
  lastAdmin: 'A school needs at least one admin. Appoint another first.',
  unverifiedEmail: 'They must confirm their email address in Settings before they can be staff',
  notice: {
    admin: { title: 'You are now an admin', body: 'The Admin tab has leagues, schedules, scores and notices.' },
    scorekeeper: { title: 'You can now keep score', body: 'Your leagues: {{leagues}}' },
    removed: { title: 'Your staff access has ended', body: 'Your teams, stats and awards are unchanged.' },
  },
  log: {
    admin: '{{actor}} made {{subject}} an admin',
    scorekeeper: '{{actor}} let {{subject}} keep score for {{leagues}}',
    removed: '{{actor}} removed {{subject}} from the staff',
  },
};
