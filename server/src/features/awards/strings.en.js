export default {
  trophy: 'Championship trophy',
  noticeTitle_one: 'You earned an award',
  noticeTitle_other: 'You earned {{count}} awards',
  unknownSport: 'Choose one of your school’s sports',
  unknownStat: 'That sport does not track this stat',
  unknownAchievement: 'That achievement no longer exists',
  alreadyHeld: 'This player already has that achievement',
  titleTaken: 'Another achievement has that name',
  tooMany: 'A school can have up to {{max}} achievements of its own',
  log: {
    created: '{{actor}} created the achievement {{title}}',
    updated: '{{actor}} edited the achievement {{title}}',
    deleted: '{{actor}} deleted the achievement {{title}}',
    granted: '{{actor}} gave {{title}} to {{subject}}',
    revoked: '{{actor}} took {{title}} back from {{subject}}',
  },
};
