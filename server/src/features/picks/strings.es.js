export default {
  closed: 'Los pronósticos de este partido están cerrados, así que este no cuenta',
  teamNotInGame: 'Ese equipo no juega este partido',
};
