export default {
  columns: {
    seasons: 'Season',
    sports: 'Sport',
    venues: 'Venue',
    participantCount: 'Unique participants',
    participationCount: 'Participations',
    returningCount: 'Returning players',
    returningRate: 'Returning (%)',
    teamCount: 'Teams',
    gameCount: 'Games',
    forfeitCount: 'Forfeits',
    forfeitRate: 'Forfeit rate (%)',
    hours: 'Hours played',
    cancelledCount: 'Cancelled games',
  },
};
