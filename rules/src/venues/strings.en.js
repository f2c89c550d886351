export default {
  needsName: 'Enter the name of a real place',
  needsDay: 'Choose a date or a day of the week',
};
