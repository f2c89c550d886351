/** The codes of the achievements that `player` holds. */
export async function listEarnedCodes(player) {
  const { achievements } = await player.get('/me/awards');
  return achievements.filter(achievement => achievement.earnedAt).map(achievement => achievement.code);
}

export async function findAchievement(player, code) {
  const { achievements } = await player.get('/me/awards');
  return achievements.find(achievement => achievement.code === code);
}

/** Marks all of `player`'s awards as seen, and returns the codes of those that were unseen. */
export async function dismissUnseenAwards(player) {
  const { items } = await player.get('/me/awards/unseen');
  await player.post('/me/awards/seen', { awardIds: items.map(award => award.id) });
  return items.map(award => award.code).sort();
}

/** A valid body for `POST /achievements`. */
export const createAchievementBody = fields => ({
  title: 'Opening Night',
  icon: 'star',
  tier: 'gold',
  measure: 'wins',
  threshold: 1,
  ...fields,
});
