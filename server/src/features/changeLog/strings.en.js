export default {
  unknownActor: 'Someone',
  unknownSubject: 'a former player',
};
