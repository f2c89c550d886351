export default {
  title: 'Pinnie in your calendar',
  body: 'Your games, classes and club events, with moves and cancellations. Anyone who has the link can read it.',
  subscribe: 'Subscribe',
  copy: 'Copy link',
  copied: 'Link copied. In your calendar, add a calendar from a URL.',
  reset: 'Reset link',
  resetTitle: 'Reset your calendar link?',
  resetBody: 'Calendars that use the old link stop updating. Subscribe again with the new one.',
  resetDone: 'The old link no longer works',
};
