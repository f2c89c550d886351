export default {
  notOnEitherTeam: 'That player is on neither team',
  duplicatePlayer: 'A player is listed twice',
  unknownEmail: 'Nobody at this school has that email address. Ask them to sign up first.',
  privatePlayer: 'Private player',
  log: {
    unclearedCheckIn: '{{actor}} checked in {{subject}}, who was not cleared, for {{matchup}}',
    playerAdded: '{{actor}} added {{subject}} to {{team}} at check-in',
  },
};
