export default {
  rounds: {
    final: 'Final',
    semifinals: 'Semifinales',
    quarterfinals: 'Cuartos de final',
    roundOf: 'Ronda de {{teamCount}}',
  },
};
