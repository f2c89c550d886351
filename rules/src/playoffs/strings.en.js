export default {
  rounds: {
    final: 'Final',
    semifinals: 'Semifinals',
    quarterfinals: 'Quarterfinals',
    roundOf: 'Round of {{teamCount}}',
  },
};
