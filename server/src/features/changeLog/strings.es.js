export default {
  unknownActor: 'Alguien',
  unknownSubject: 'un exjugador',
};
