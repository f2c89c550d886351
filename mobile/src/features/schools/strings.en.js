export default {
  title: 'Pick your school',
  subtitle: 'Its leagues, classes and clubs are what you will see',
  search: 'Search schools',
  open: 'Open to any email address',
  current: 'Yours',
  none: 'No school by that name',
  noneBody: 'Check the spelling, or ask your recreation office whether it uses Pinnie.',
  moveTitle: 'Move to {{school}}?',
  moveBody: 'You will leave your teams, clubs and bookings at {{school}}, and any staff role there.',
  moved: 'You are now at {{school}}',
  move: 'Change school',
};
