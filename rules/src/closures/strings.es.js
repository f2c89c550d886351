export default {
  duplicateGame: 'Un partido aparece dos veces',
};
