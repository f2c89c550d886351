export default {
  leagueClosed: 'This league is closed. Reopen it first.',
  alreadySeeded: '{{division}} is already in a bracket',
  unsettledTie: 'Only the name separates {{team}} from another team. Settle that tie first.',
  noRoom:
    'Only {{placedCount}} of {{gameCount}} games fit in the {{dayCount}} days from the first date. Add a venue, a night or more hours.',
  hasResults: 'This bracket has results. Reopen those games first, latest round first.',
  laterGamePlayed:
    'That would change who plays in {{home}} vs {{away}} ({{round}}), which already has a score or result. Reopen that game first.',
  endsAfterNextRound: 'The winner’s next game starts {{when}}. Move that game first.',
  startsBeforeFeeder: 'This game waits for a winner from a game that ends {{when}}. Choose a later time.',
  excluded: {
    withdrawn: '{{team}} has withdrawn',
    forfeits: '{{team}} has too many forfeits for the playoffs',
    sportsmanship: '{{team}} is below the sportsmanship average for the playoffs',
    noGames: '{{team}} has not played a game',
  },
  notices: {
    qualified: 'Your team is in the playoffs',
    nextGame: 'Your next playoff game',
    needsTime: 'Staff will announce its time.',
    corrected: {
      title: 'A playoff result changed',
      body: 'Staff changed a result in {{league}}, so your team is no longer in the next round’s game.',
    },
    deleted: {
      title: 'Your playoff game is off',
      body: 'Staff took down the bracket of {{league}}. If your team is in a new one, you will be told.',
    },
  },
  log: {
    published: '{{actor}} published a bracket of {{teamCount}} teams in {{league}}',
    deleted: '{{actor}} deleted a bracket of {{league}}',
  },
};
