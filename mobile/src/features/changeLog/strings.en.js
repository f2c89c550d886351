export default {
  subtitle: 'Who changed what, and when',
  search: 'Search by person, team or action',
  day: 'Day',
  anyDay: 'Any day',
  time: 'When',
  change: 'Change',
  empty: 'No changes yet',
  emptyBody: 'Everything that staff do is recorded here, from a new league to a corrected score.',
  noMatchesBody: 'Try fewer words, or another day.',
};
