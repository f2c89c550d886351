import { pinnieColors } from '../../theme/theme';

// Green and red are left out, because they mean a free slot and a refused one.
const SERIES_COLORS = ['yellow', 'blue', 'purple', 'teal', 'orange', 'pink', 'lime', 'white'];

export const getSeriesColor = index => pinnieColors[SERIES_COLORS[index % SERIES_COLORS.length]];

/** Names a division by as little as tells it apart from the other `divisions`. */
export function getDivisionLabel(division, divisions) {
  const siblingCount = divisions.filter(({ leagueId }) => leagueId === division.leagueId).length;
  if (siblingCount === divisions.length) return division.name;
  return siblingCount === 1 ? division.leagueName : `${division.leagueName} · ${division.name}`;
}

/** Names a league, with its season if another of `leagues` has the same name. */
export const getLeagueLabel = (league, leagues) =>
  leagues.some(other => other.id !== league.id && other.name === league.name)
    ? `${league.name}, ${league.season}`
    : league.name;

/** Adds the `home` and `away` teams to a game of `board`, as `formatMatchup` expects them. */
export const attachTeams = (board, game) => ({
  ...game,
  home: board.teamsById[game.homeTeamId],
  away: board.teamsById[game.awayTeamId],
});
