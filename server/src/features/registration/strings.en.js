export default {
  divisionHasRoom: 'This division has room now. Create your team instead.',
  alreadyWaiting: 'You are already on a waitlist in this league',
  waitlistFull: 'The waitlist is full',
  leagueComplete: 'This league is complete',
  teamHasGames: '{{team}} already has games in its division, so it cannot move',
  rostersClosed: 'Players cannot join teams right now. Set a later roster deadline first.',
  noShortTeams: 'No team is short of players',
  alreadyReminded: 'A reminder already went out in the last hour',
  moved: { title: 'Your team has a new division', body: '{{team}} now plays in {{division}} of {{league}}.' },
  promoted: {
    title: 'Your team is off the waitlist',
    body: '{{team}} has a spot in {{division}} of {{league}}. Invite your players.',
  },
  removed: { title: 'Removed from the waitlist', body: 'Staff took {{team}} off the waitlist for {{league}}.' },
  reminder: {
    title_one: 'Your team needs 1 more player',
    title_other: 'Your team needs {{count}} more players',
    body: '{{team}} needs {{minRoster}} players to be scheduled in {{league}}. Share your invite code by {{deadline}}.',
  },
  log: {
    moved: '{{actor}} moved {{team}} to {{division}}',
    removed: '{{actor}} took {{team}} off the waitlist for {{league}}',
    reminded_one: '{{actor}} reminded 1 short team in {{league}}',
    reminded_other: '{{actor}} reminded {{count}} short teams in {{league}}',
  },
};
