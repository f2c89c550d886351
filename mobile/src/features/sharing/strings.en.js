export default {
  shareImage: 'Share image',
  shareCard: 'Share my card',
  shareScore: 'Share the score',
  shareTrophy: 'Share trophy',
  finalScore: 'Final score',
  championshipFinal: 'Championship final',
  recap: '{{season}} recap',
  recapSoFar: '{{season}} so far',
  trophyCount_one: '{{count}} trophy',
  trophyCount_other: '{{count}} trophies',
  achievementCount_one: '{{count}} achievement',
  achievementCount_other: '{{count}} achievements',
  eyebrows: {
    achievement: 'Achievement unlocked',
    honor: 'Season honor',
    trophy: 'Champions',
  },
};
