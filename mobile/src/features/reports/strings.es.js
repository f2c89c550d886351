export default {
  subtitle: 'Participación por temporada, deporte y sede',
  printTitle: '{{school}}: informe de participación',
  allSeasons: 'Histórico',
  allSports: 'Todo deporte',
  chartField: 'Cifra del gráfico',
  totals: 'Totales',
  previous: '{{value}} en {{season}}',
  empty: 'Aún no hay cifras',
  emptyBody: 'Los informes se completan a medida que se inscriben equipos y llegan resultados.',
  createLeague: 'Crear una liga',
  tables: { seasons: 'Por temporada', sports: 'Por deporte', venues: 'Uso de sedes' },
  names: { seasons: 'Temporada', sports: 'Deporte', venues: 'Sede' },
  fields: {
    participantCount: 'Participantes únicos',
    participationCount: 'Participaciones',
    teamCount: 'Equipos',
    gameCount: 'Partidos',
    forfeitRate: 'Incomparecencia',
    returningRate: 'Repiten',
    hours: 'Horas jugadas',
    forfeitCount: 'Incomparecencias',
    cancelledCount: 'Cancelados',
  },
  notes: {
    participantCount: 'Cada persona una vez',
    participationCount: 'Por jugador y partido',
    teamCount: 'Inscritos',
    gameCount: 'Con resultado',
    forfeitRate: 'De esos partidos',
    returningRate: 'Vuelven otra temporada',
  },
  definitions: {
    participantCount:
      'Personas que estuvieron en la alineación de al menos un partido. Quien juega tres deportes cuenta una vez. No incluye cuentas eliminadas.',
    participationCount:
      'Una por cada jugador en la alineación de cada partido. En una incomparecencia cuenta el equipo que se presentó.',
    teamCount: 'Equipos inscritos, incluidos los que se retiraron con partidos ya programados.',
    gameCount: 'Partidos con resultado: finalizados o por incomparecencia, incluidas las eliminatorias.',
    forfeitRate: 'Incomparecencias, como parte de los partidos con resultado.',
    returningRate:
      'La parte de los participantes únicos que ya había jugado aquí algún deporte en una temporada anterior.',
  },
};
