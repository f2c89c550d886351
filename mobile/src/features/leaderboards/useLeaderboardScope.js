import uniq from 'lodash/uniq';
import { useParam } from '../../navigation';
import { useLeaderboardFilters } from './leaderboardsApi';

export const ALL_TIME = 'all-time';

/** The season, sport and league in the URL, with the options and the setter of each. The newest season is the default. */
export function useLeaderboardScope() {
  const [seasonParam, setSeason] = useParam('season');
  const [sportParam, setSport] = useParam('sport', '');
  const [leagueIdParam, setLeagueId] = useParam('leagueId');
  const isAllTime = seasonParam === ALL_TIME;
  const filters = useLeaderboardFilters(isAllTime ? undefined : seasonParam);

  const seasons = filters.data?.seasons ?? [];
  const season = isAllTime ? undefined : (seasonParam ?? seasons[0]?.name);
  const leagues = isAllTime ? [] : (filters.data?.leagues ?? []);
  const league = leagues.find(({ id }) => id === leagueIdParam);

  function selectSport(sport) {
    setLeagueId(undefined);
    setSport(sport);
  }

  function selectSeason(name) {
    selectSport(undefined);
    setSeason(name);
  }

  return {
    filters,
    season,
    sport: league?.sport ?? sportParam,
    leagueId: league?.id ?? '',
    seasonNames: seasons.map(({ name }) => name),
    sportKeys: uniq(seasons.filter(({ name }) => isAllTime || name === season).flatMap(({ sports }) => sports)),
    leagues,
    selectSeason,
    selectSport,
    selectLeague: setLeagueId,
  };
}
