export default {
  notOnEitherTeam: 'Esa persona no está en ninguno de los equipos',
  duplicatePlayer: 'Un jugador aparece dos veces',
  unknownEmail: 'Nadie de esta universidad tiene ese correo. Pídele que se registre primero.',
  privatePlayer: 'Jugador privado',
  log: {
    unclearedCheckIn: '{{actor}} registró a {{subject}}, sin autorización para jugar, en {{matchup}}',
    playerAdded: '{{actor}} añadió a {{subject}} a {{team}} durante el registro',
  },
};
