export default {
  tooMany: 'A school can have up to {{max}} venues',
  captainOnly: 'Only the captain can change these times, while the team is still playing',
  blockedLimit_zero: 'Teams cannot block times in this league',
  blockedLimit_one: 'A team can block only 1 time in this league',
  blockedLimit_other: 'A team can block up to {{count}} times in this league',
  log: {
    saved: '{{actor}} set the hours and closed dates of {{venue}}',
    deleted: '{{actor}} removed the venue {{venue}}',
    blockedTimes: '{{actor}} changed the times that {{team}} cannot play',
  },
};
