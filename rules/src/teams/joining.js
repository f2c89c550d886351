/** The rule that keeps a player off a team, or null. */
export function joinRefusal({ isOpen, isOnTeamInLeague, rosterSize, maxRoster }) {
  if (!isOpen) return 'registrationClosed';
  if (isOnTeamInLeague) return 'alreadyInLeague';
  return rosterSize >= maxRoster ? 'full' : null;
}
