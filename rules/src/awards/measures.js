import { hasPlayed, isChampionshipWin, isFairPlay, isWin } from './lines.js';
import {
  countConsecutive,
  countDistinct,
  countMatches,
  countWinsAfterLosses,
  sumValues,
  trackMaximum,
} from './series.js';

const PERFECT_RATING = 5;
const LATE_GAME_HOUR = 22;
const SLUMP_LENGTH = 3;

const isRated = line => line.sportsmanship !== null;
const isRostered = line => line.onRoster || hasPlayed(line);
const isPerfectRating = line => line.sportsmanship === PERFECT_RATING;
const isDoubleDouble = line => Object.values(line.countedValues).filter(value => value >= 10).length >= 2;
const getStatValue = (line, { stat }) => line.countedValues[stat] ?? 0;

function countGamesOnSameDay(lines) {
  const countsByDay = {};
  return lines.map(({ localDay }) => {
    countsByDay[localDay] = (countsByDay[localDay] ?? 0) + 1;
    return countsByDay[localDay];
  });
}

/** A measure over the lines that pass `includesLine`. With `needsStat`, an achievement names a sport and a stat. */
const defineGameMeasure = (getSeries, options) => ({ source: 'games', includesLine: hasPlayed, getSeries, ...options });

/** A measure that reads `history.counts`. An award for an `isPermanent` one stays when the count falls again. */
const defineCountMeasure = options => ({ source: 'counts', ...options });

export const MEASURES = {
  games: defineGameMeasure(countMatches(hasPlayed)),
  sports: defineGameMeasure(countDistinct('sport'), { spansSports: true }),
  seasons: defineGameMeasure(countDistinct('season')),
  teams: defineGameMeasure(countDistinct('teamId')),
  attendanceStreak: defineGameMeasure(countConsecutive(hasPlayed), { includesLine: isRostered }),
  playoffGames: defineGameMeasure(countMatches(line => line.isPlayoff)),
  championshipGames: defineGameMeasure(countMatches(line => line.isChampionship)),
  lateGames: defineGameMeasure(countMatches(line => line.localHour >= LATE_GAME_HOUR)),
  gamesInDay: defineGameMeasure(countGamesOnSameDay),

  wins: defineGameMeasure(countMatches(isWin)),
  ties: defineGameMeasure(countMatches(line => line.result === 'tie')),
  winStreak: defineGameMeasure(countConsecutive(isWin)),
  playoffWins: defineGameMeasure(countMatches(line => isWin(line) && line.isPlayoff)),
  shutouts: defineGameMeasure(countMatches(line => isWin(line) && line.opponentScore === 0)),
  closeWins: defineGameMeasure(countMatches(line => line.teamScore - line.opponentScore === 1)),
  bounceBacks: defineGameMeasure(countWinsAfterLosses(SLUMP_LENGTH)),
  championships: defineGameMeasure(countDistinct('leagueId', isChampionshipWin), { includesLine: isRostered }),

  points: defineGameMeasure(sumValues(line => line.points)),
  pointsInGame: defineGameMeasure(trackMaximum(line => line.points)),
  fantasyInGame: defineGameMeasure(trackMaximum(line => line.fantasy)),
  scoringStreak: defineGameMeasure(
    countConsecutive(line => line.points > 0),
    { includesLine: line => hasPlayed(line) && line.teamScore !== null },
  ),
  doubleDoubles: defineGameMeasure(countMatches(isDoubleDouble)),
  statTotal: defineGameMeasure(sumValues(getStatValue), { needsStat: true }),
  statInGame: defineGameMeasure(trackMaximum(getStatValue), { needsStat: true }),

  fairGames: defineGameMeasure(countMatches(isFairPlay)),
  fairStreak: defineGameMeasure(countConsecutive(isFairPlay), { includesLine: isRated }),
  perfectRatings: defineGameMeasure(countMatches(isPerfectRating)),
  perfectRatingLosses: defineGameMeasure(countMatches(line => line.result === 'loss' && isPerfectRating(line))),

  captainGames: defineGameMeasure(countMatches(line => line.wasCaptain)),
  captainTeams: defineGameMeasure(countDistinct('teamId', line => line.wasCaptain)),
  captainChampionships: defineGameMeasure(
    countDistinct('leagueId', line => line.wasCaptain && isChampionshipWin(line)),
    { includesLine: isRostered },
  ),

  playerOfGame: defineGameMeasure(countMatches(line => line.isPlayerOfGame)),
  weeklyStreak: defineCountMeasure(),
  correctPicks: defineCountMeasure(),
  picks: defineCountMeasure({ isPermanent: true }),
  votes: defineCountMeasure({ isPermanent: true }),
  cheers: defineCountMeasure({ isPermanent: true }),
  attendanceAnswers: defineCountMeasure({ isPermanent: true }),
  classes: defineCountMeasure({ isPermanent: true }),
  clubs: defineCountMeasure({ isPermanent: true }),

  manual: { source: 'staff' },
};

/** Whether an achievement with this measure key can be limited to one sport. */
export const acceptsSport = key => MEASURES[key]?.source === 'games' && !MEASURES[key].spansSports;
