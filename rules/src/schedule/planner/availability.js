/** Whether `slot` belongs to the division of `game` and both teams are available in it. */
export function isAllowed({ availability, wordsPerTeam, firstTeam, secondTeam }, game, slot) {
  const word = slot >> 5;
  const bits =
    availability[firstTeam[game] * wordsPerTeam + word] & availability[secondTeam[game] * wordsPerTeam + word];
  return ((bits >> (slot & 31)) & 1) === 1;
}

/**
 * Builds one bit set of allowed slots for each team, and `isWeekAllowed`, which says for each game and week whether
 * any slot of that week is allowed. `unavailableSlots` has one array for each team.
 */
export function buildAvailability(
  { divisions, slotCount, teamCount, gameCount, weekCount, firstTeam, secondTeam },
  unavailableSlots,
) {
  const wordsPerTeam = Math.ceil(slotCount / 32);
  const availability = new Int32Array(teamCount * wordsPerTeam);
  const isWeekAllowed = new Uint8Array(gameCount * weekCount);
  const lookup = { availability, wordsPerTeam, firstTeam, secondTeam };

  for (const { teams, slots, games, weeks, slotsByWeek } of divisions) {
    for (const team of teams) {
      for (const slot of slots) availability[team * wordsPerTeam + (slot >> 5)] |= 1 << (slot & 31);
      for (const slot of unavailableSlots[team]) availability[team * wordsPerTeam + (slot >> 5)] &= ~(1 << (slot & 31));
    }
    for (const game of games) {
      for (const week of weeks)
        isWeekAllowed[game * weekCount + week] = slotsByWeek[week].some(slot => isAllowed(lookup, game, slot));
    }
  }
  return { availability, wordsPerTeam, isWeekAllowed };
}
