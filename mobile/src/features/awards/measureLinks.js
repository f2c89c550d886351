/** For each measure that one screen helps a student to advance, the link to that screen. */
export const MEASURE_LINKS = {
  games: { labelKey: 'leagues.browse', path: '/leagues' },
  sports: { labelKey: 'leagues.browse', path: '/leagues' },
  picks: { labelKey: 'awards.actions.picks', path: '/picks' },
  correctPicks: { labelKey: 'awards.actions.picks', path: '/picks' },
  cheers: { labelKey: 'awards.actions.cheers', path: '/feed' },
  classes: { labelKey: 'awards.actions.classes', path: '/fitness' },
  clubs: { labelKey: 'clubs.browse', path: '/clubs' },
};
