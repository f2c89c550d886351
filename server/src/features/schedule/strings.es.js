export default {
  datesPassed: 'Elige una fecha que no haya pasado',
  leagueComplete: '{{league}} ya terminó y no admite más partidos',
  tooFewTeams: 'Una división necesita al menos dos equipos con suficientes jugadores',
  tooManyGames: 'Un borrador admite hasta {{games, number}} partidos. Elige menos ligas o limita los partidos.',
  tooManySlots: 'Eso da más de {{slots, number}} turnos. Elige menos fechas, horas o sedes.',
  notReady: 'El borrador aún no está listo',
  staleVersion: 'El borrador cambió en otro dispositivo. Revísalo e inténtalo de nuevo.',
  nothingToPublish: 'El borrador no tiene partidos que publicar',
  hasProblems_one: 'No se publicó nada, porque 1 partido ya no es posible. {{when}}: {{problem}}.',
  hasProblems_other:
    'No se publicó nada, porque {{count}} partidos ya no son posibles. El primero es el {{when}}: {{problem}}.',
  log: {
    published_one: '{{actor}} publicó 1 partido de {{leagues}}',
    published_other: '{{actor}} publicó {{count}} partidos de {{leagues}}',
  },
};
