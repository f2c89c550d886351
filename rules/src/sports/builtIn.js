/** `scores` is what one of the stat adds to the team's score, and `fantasy` what it adds to the fantasy score. */
const stat = (key, scores, fantasy) => ({ key, scores, fantasy });
const sport = (key, icon, color, playersNeeded, stats) => ({ key, icon, color, playersNeeded, stats });

const RACKET_STATS = [stat('points', 1, 1), stat('aces', 0, 2), stat('winners', 0, 1)];
const DIAMOND_STATS = [stat('runs', 1, 3), stat('hits', 0, 2), stat('rbi', 0, 2), stat('homeRuns', 0, 4)];
const GOAL_STATS = [stat('goals', 1, 6), stat('assists', 0, 3), stat('saves', 0, 1)];

export const BUILT_IN_SPORTS = [
  sport('basketball', 'basketball', 'orange', 5, [
    stat('points', 1, 1),
    stat('assists', 0, 1.5),
    stat('rebounds', 0, 1.2),
    stat('threes', 0, 0.5),
    stat('fouls', 0, -0.5),
  ]),
  sport('soccer', 'soccer', 'green', 7, [...GOAL_STATS, stat('cards', 0, -2)]),
  sport('volleyball', 'volleyball', 'blue', 6, [
    stat('kills', 1, 1),
    stat('aces', 1, 2),
    stat('blocks', 1, 2),
    stat('assists', 0, 0.5),
    stat('digs', 0, 0.5),
  ]),
  sport('football', 'football', 'red', 7, [
    stat('touchdowns', 6, 6),
    stat('extraPoints', 1, 1),
    stat('touchdownPasses', 0, 4),
    stat('interceptions', 0, 3),
    stat('flagPulls', 0, 1),
  ]),
  sport('softball', 'baseball', 'yellow', 8, DIAMOND_STATS),
  sport('kickball', 'shoe-cleat', 'pink', 8, DIAMOND_STATS),
  sport('ultimate', 'disc', 'teal', 5, [stat('goals', 1, 3), stat('assists', 0, 3), stat('blocks', 0, 2)]),
  sport('hockey', 'hockey-sticks', 'blue', 5, [...GOAL_STATS, stat('penalties', 0, -1)]),
  sport('dodgeball', 'handball', 'red', 6, [stat('outs', 1, 2), stat('catches', 1, 3)]),
  sport('tennis', 'tennis', 'lime', 1, [stat('gamesWon', 1, 2), ...RACKET_STATS.slice(1)]),
  sport('badminton', 'badminton', 'purple', 1, RACKET_STATS),
  sport('pickleball', 'table-tennis', 'lime', 2, RACKET_STATS),
];
