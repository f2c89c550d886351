export default {
  closed: 'Picks are closed for this game, so this one does not count',
  teamNotInGame: 'That team is not in this game',
};
