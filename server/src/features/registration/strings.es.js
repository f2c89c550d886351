export default {
  divisionHasRoom: 'Ya hay lugar en esta división. Crea tu equipo.',
  alreadyWaiting: 'Ya estás en una lista de espera de esta liga',
  waitlistFull: 'La lista de espera está llena',
  leagueComplete: 'Esta liga ya finalizó',
  teamHasGames: '{{team}} ya tiene partidos en su división y no se puede mover',
  rostersClosed: 'Ahora nadie puede unirse a un equipo. Amplía antes el cierre de plantillas.',
  noShortTeams: 'A ningún equipo le faltan jugadores',
  alreadyReminded: 'Ya se envió un recordatorio en la última hora',
  moved: { title: 'Tu equipo cambió de división', body: '{{team}} ahora juega en {{division}} de {{league}}.' },
  promoted: {
    title: 'Tu equipo salió de la lista de espera',
    body: '{{team}} tiene lugar en {{division}} de {{league}}. Invita a tus jugadores.',
  },
  removed: {
    title: 'Baja de la lista de espera',
    body: 'El personal quitó a {{team}} de la lista de espera de {{league}}.',
  },
  reminder: {
    title_one: 'A tu equipo le falta 1 jugador',
    title_other: 'A tu equipo le faltan {{count}} jugadores',
    body: '{{team}} necesita {{minRoster}} jugadores para entrar en el calendario de {{league}}. Comparte tu código de invitación antes del {{deadline}}.',
  },
  log: {
    moved: '{{actor}} movió a {{team}} a {{division}}',
    removed: '{{actor}} quitó a {{team}} de la lista de espera de {{league}}',
    reminded_one: '{{actor}} avisó a 1 equipo incompleto de {{league}}',
    reminded_other: '{{actor}} avisó a {{count}} equipos incompletos de {{league}}',
  },
};
