/** The league's `playersNeeded`, else the sport's, capped at `minRoster` so that an eligible roster can always play. */
export const getRequiredPlayerCount = (league, sport) =>
  league.playersNeeded ?? Math.min(sport.playersNeeded, league.minRoster);

/**
 * Counts a roster's `answers`, each true, false or null (unanswered). An unanswered player is expected to attend until
 * a teammate declines, and counts as half after that. A team that never answers is therefore not reported as short.
 */
export function countAttendance(answers, requiredCount) {
  const attendingCount = answers.filter(answer => answer === true).length;
  const declinedCount = answers.filter(answer => answer === false).length;
  const unansweredCount = answers.length - attendingCount - declinedCount;
  const expectedCount = attendingCount + (declinedCount > 0 ? unansweredCount / 2 : unansweredCount);
  return { attendingCount, declinedCount, unansweredCount, requiredCount, isShort: expectedCount < requiredCount };
}
