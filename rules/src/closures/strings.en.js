export default {
  duplicateGame: 'A game is listed twice',
};
