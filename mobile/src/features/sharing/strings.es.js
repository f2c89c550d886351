export default {
  shareImage: 'Compartir imagen',
  shareCard: 'Compartir mi tarjeta',
  shareScore: 'Compartir el marcador',
  shareTrophy: 'Compartir trofeo',
  finalScore: 'Marcador final',
  championshipFinal: 'Final del campeonato',
  recap: 'Resumen de {{season}}',
  recapSoFar: '{{season}} hasta ahora',
  trophyCount_one: '{{count}} trofeo',
  trophyCount_other: '{{count}} trofeos',
  achievementCount_one: '{{count}} logro',
  achievementCount_other: '{{count}} logros',
  eyebrows: {
    achievement: 'Logro desbloqueado',
    honor: 'Distinción de temporada',
    trophy: 'Campeones',
  },
};
