export default {
  sameTeam: 'Elige dos equipos distintos',
  playoffTie: 'Un partido de eliminatoria no puede acabar en empate',
  unannounced: 'Por anunciar',
  undecided: 'Por definir',
  status: {
    scheduled: 'Programado',
    in_progress: 'En vivo',
    final: 'Final',
    cancelled: 'Cancelado',
    forfeit: 'Incomparecencia',
    postponed: 'Aplazado',
  },
};
