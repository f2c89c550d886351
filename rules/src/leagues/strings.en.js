export default {
  rosterLimits: 'The largest roster cannot be below the smallest',
  tooManyStarters: 'This cannot be more than the largest roster',
  earlyRosterDeadline: 'The roster deadline cannot come before registration closes',
  duplicateName: 'This name is used twice',
};
