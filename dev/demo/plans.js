const COURTS = ['Court 1', 'Court 2'];

const plan = (key, name, sport, weeksAgo, fields) => ({
  key,
  name,
  sport,
  weeksAgo,
  night: 0,
  divisions: { Open: 6 },
  roster: 7,
  bracketSize: 4,
  ...fields,
});

/**
 * The demo's leagues. Each played its first round `weeksAgo`, `night` days after today's weekday, and one a week since.
 * `maya` puts the test logins on its first team, and `isLive` starts today's games in the current hour. A finished
 * league, or one that `isInPlayoffs`, has a bracket of `bracketSize` teams, which that first team wins if `mayaWins`.
 * `starIndex` is the roster index of the first team's best player, by default its captain. `isTheoRival` puts Theo
 * on the second team, and `firstTeamForm` fixes the first team's wins and losses in order.
 */
export const LEAGUE_PLANS = [
  plan('oldSoccer', 'Co-Rec Soccer', 'soccer', 70, { venues: ['North Field'], roster: 9, maya: true, starIndex: 2 }),
  plan('oldBasketball', 'Co-Rec Basketball', 'basketball', 57, {
    venues: COURTS,
    divisions: { Open: 8 },
    bracketSize: 8,
    maya: true,
    isTheoRival: true,
  }),
  plan('oldGreek', 'Greek Dodgeball', 'dodgeball', 56, { venues: ['Court 4'], isGroupLeague: true }),
  plan('threes', '3v3 Basketball', 'basketball', 42, { venues: COURTS, roster: 4, maya: true, mayaWins: true }),
  plan('softball', 'Slow-Pitch Softball', 'softball', 42, { venues: ['Diamond 1'], roster: 10, night: 2 }),
  plan('lastSoccer', 'Co-Rec Soccer', 'soccer', 17, {
    venues: ['North Field'],
    divisions: { Open: 8 },
    roster: 9,
    maya: true,
    mayaWins: true,
  }),
  plan('lastVolleyball', 'Open Volleyball', 'volleyball', 16, {
    venues: ['Court 4'],
    night: -2,
    maya: true,
    starIndex: 1,
  }),
  plan('lastGreek', 'Greek Flag Football', 'football', 16, {
    venues: ['South Field'],
    roster: 9,
    night: -1,
    isGroupLeague: true,
  }),
  plan('basketball', 'Co-Rec Basketball', 'basketball', 5, {
    venues: COURTS,
    divisions: { Competitive: 8, Recreational: 8 },
    maya: true,
    firstTeamForm: 'WLWWW',
  }),
  plan('soccer', 'Co-Rec Soccer', 'soccer', 4, { venues: ['North Field'], divisions: { Open: 8 }, roster: 9 }),
  plan('greek', 'Greek Volleyball', 'volleyball', 4, {
    venues: ['Court 4'],
    divisions: { Greek: 8 },
    isGroupLeague: true,
    isLive: true,
  }),
  plan('hockey', 'Floor Hockey', 'hockey', 3, {
    venues: ['MAC Gym'],
    divisions: { Open: 7 },
    night: 3,
    maya: true,
    firstTeamForm: 'LWW',
  }),
  plan('kickball', 'Co-Rec Kickball', 'kickball', 8, {
    venues: ['Diamond 1'],
    divisions: { Open: 8 },
    roster: 9,
    night: 2,
    bracketSize: 6,
    isInPlayoffs: true,
  }),
  plan('ultimate', 'Open Ultimate', 'ultimate', -1, { venues: ['South Field'], divisions: { Open: 5 }, isOpen: true }),
  plan('dodgeball', 'Late-Night Dodgeball', 'dodgeball', -3, {
    venues: ['Court 4'],
    divisions: { Competitive: 4, 'Just for Fun': 3 },
    isOpen: true,
    isFilling: true,
  }),
];

const TERMS = ['Winter', 'Spring', 'Summer', 'Fall'];

export function seasonOf(day) {
  const [year, month] = day.split('-').map(Number);
  return `${TERMS[Math.floor((month % 12) / 3)]} ${month === 12 ? year + 1 : year}`;
}
