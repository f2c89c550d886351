export default {
  tooManyFollows: 'You can follow up to {{max}} teams. Unfollow one first.',
  seasonOver: 'This team’s season is over',
  result_one: 'Final in {{league}}',
  result_other: '{{count}} results from teams you follow',
  corrected_one: 'Corrected result in {{league}}',
  corrected_other: '{{count}} corrected results from teams you follow',
  forfeit: '{{winner}} beat {{loser}} by forfeit',
  doubleForfeit: '{{home}} and {{away}} both forfeited',
};
