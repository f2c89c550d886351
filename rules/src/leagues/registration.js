const isOpenUntil = (league, now, closes) =>
  !['draft', 'complete'].includes(league.status) && new Date(league.regOpens) <= now && now <= new Date(closes);

/** Whether a team can be created. */
export const isRegistrationOpen = (league, now) => isOpenUntil(league, now, league.regCloses);

/** Whether a player can join a team, which a roster deadline allows for longer. */
export const isRosterOpen = (league, now) => isOpenUntil(league, now, league.rosterDeadline ?? league.regCloses);
