export default {
  notYourGame: 'You are not on a team in this game',
  notUpcoming: 'This game has started or is no longer on',
  rescheduled: 'This game has moved. Check the new time and answer again.',
  suspended: 'You are suspended for this game',
  allAnswered: 'All your teammates have answered',
  nudgedRecently: 'You can nudge your team once every {{hours}} hours',
  nudge: { title: 'Your captain asks: are you in?' },
  reminder: { title: 'You play at {{time}}' },
  shortTeam: {
    title: '{{team}} may be short',
    body: 'You have {{attendingCount}} of the {{requiredCount}} players needed. Find more, or concede so that nobody travels for nothing.',
  },
  concession: { title: '{{team}} conceded', body: 'This game is off, and counts as a forfeit with notice.' },
};
