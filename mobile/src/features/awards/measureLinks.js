/** For each measure that a student can advance without being on a team, the screen on which to do so. */
export const MEASURE_LINKS = {
  picks: { labelKey: 'awards.actions.picks', path: '/picks' },
  correctPicks: { labelKey: 'awards.actions.picks', path: '/picks' },
  cheers: { labelKey: 'awards.actions.cheers', path: '/feed' },
  classes: { labelKey: 'awards.actions.classes', path: '/fitness' },
  clubs: { labelKey: 'clubs.browse', path: '/clubs' },
};
