export default {
  sameTeam: 'Choose two different teams',
  playoffTie: 'A playoff game cannot end in a tie',
  unannounced: 'To be announced',
  undecided: 'To be decided',
  status: {
    scheduled: 'Scheduled',
    in_progress: 'Live',
    final: 'Final',
    cancelled: 'Cancelled',
    forfeit: 'Forfeit',
    postponed: 'Postponed',
  },
};
