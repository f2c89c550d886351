export const MAX_WAITLIST_LENGTH = 100;
export const ROSTER_STATES = ['short', 'eligible', 'confirmed'];

/** Returns one of `ROSTER_STATES`, or 'withdrawn', for a team with a `memberCount`. */
export function getRosterState(team, minRoster) {
  if (team.withdrawnAt) return 'withdrawn';
  if (team.memberCount < minRoster) return 'short';
  return team.rosterConfirmedAt ? 'confirmed' : 'eligible';
}
