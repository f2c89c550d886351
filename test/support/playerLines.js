const OPPONENT_RESULTS = { win: 'loss', loss: 'win', tie: 'tie' };
const TEAM_SCORES = { win: 30, loss: 10, tie: 20 };

/** A line for the achievement engine. By default it is an unrated basketball loss without stats. */
export function createLine({ result = 'loss', teamResult = result ?? 'loss', ...fields } = {}) {
  return {
    userId: 'user',
    gameId: 'game',
    teamId: 'team',
    leagueId: 'league',
    sport: 'basketball',
    season: 'Fall',
    onRoster: true,
    wasCaptain: false,
    isPlayoff: false,
    isChampionship: false,
    isPlayerOfGame: false,
    result,
    teamResult,
    opponentResult: OPPONENT_RESULTS[teamResult],
    teamScore: TEAM_SCORES[teamResult],
    opponentScore: 20,
    countedValues: {},
    points: 0,
    fantasy: 0,
    sportsmanship: null,
    localHour: 18,
    ...fields,
  };
}

/** `count` lines in different games on different days. `fields` is an object, or a function of the line's index. */
export const createLines = (count, fields) =>
  Array.from({ length: count }, (_, index) =>
    createLine({
      gameId: `game ${index}`,
      localDay: `day ${index}`,
      ...(typeof fields === 'function' ? fields(index) : fields),
    }),
  );
