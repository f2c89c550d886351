export default {
  pollClosed: 'Voting is not open for this game',
  playersOnly: 'Only those who played in this game can vote',
  selfVote: 'You cannot vote for yourself',
  invalidNominee: 'That player is not on the ballot',
  pollOpened: { title: 'Who was player of the game?', body: '{{matchup}} is final. You have 24 hours to vote.' },
  pollWon: { title: 'You are player of the game', body: 'The players of {{matchup}} chose you. It is on your card.' },
};
