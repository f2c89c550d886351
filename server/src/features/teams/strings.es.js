export default {
  full: 'El equipo está completo',
  alreadyInLeague: 'Ya estás en un equipo de esta liga',
  registrationClosed: 'La inscripción está cerrada',
  divisionFull: 'La división está completa',
  nameTaken: 'Otro equipo de esta liga ya tiene ese nombre',
  needsGroup: 'Los equipos de esta liga juegan por un grupo. Elige el tuyo.',
  unknownCode: 'Ningún equipo tiene ese código',
  wasRemoved: 'Te dieron de baja de este equipo. Pide al capitán una nueva invitación.',
  withdrawn: 'Este equipo se retiró',
};
