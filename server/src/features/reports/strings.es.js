export default {
  columns: {
    seasons: 'Temporada',
    sports: 'Deporte',
    venues: 'Sede',
    participantCount: 'Participantes únicos',
    participationCount: 'Participaciones',
    returningCount: 'Jugadores que repiten',
    returningRate: 'Repiten (%)',
    teamCount: 'Equipos',
    gameCount: 'Partidos',
    forfeitCount: 'Incomparecencias',
    forfeitRate: 'Incomparecencias (%)',
    hours: 'Horas jugadas',
    cancelledCount: 'Partidos cancelados',
  },
};
