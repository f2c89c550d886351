export default {
  trophy: 'Trofeo de campeón',
  noticeTitle_one: 'Ganaste un premio',
  noticeTitle_other: 'Ganaste {{count}} premios',
  unknownSport: 'Elige uno de los deportes de tu universidad',
  unknownStat: 'Ese deporte no registra esta estadística',
  unknownAchievement: 'Ese logro ya no existe',
  alreadyHeld: 'Este jugador ya tiene ese logro',
  titleTaken: 'Otro logro ya tiene ese nombre',
  tooMany: 'Una universidad puede tener hasta {{max}} logros propios',
  log: {
    created: '{{actor}} creó el logro {{title}}',
    updated: '{{actor}} editó el logro {{title}}',
    deleted: '{{actor}} eliminó el logro {{title}}',
    granted: '{{actor}} otorgó {{title}} a {{subject}}',
    revoked: '{{actor}} retiró {{title}} a {{subject}}',
  },
};
