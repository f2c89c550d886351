import { useState } from 'react';
import { useParam } from '../../navigation';
import { useLeagues } from './leaguesApi';

/**
 * The leagues that match the filters in the screen's URL. With no filter, only leagues with one of `currentStatuses`
 * are listed. Any filter also searches complete ones.
 */
export function useLeagueSearch(currentStatuses) {
  const [sport, setSport] = useParam('sport', '');
  const [season, setSeason] = useParam('season', '');
  const [program, setProgram] = useParam('program', '');
  const [searchText, setSearchText] = useState('');
  const isFiltered = Boolean(sport || season || program || searchText);
  const statuses = isFiltered ? [...currentStatuses, 'complete'] : currentStatuses;
  const leagues = useLeagues({ status: statuses.join(','), sport, season, program, q: searchText });

  return {
    leagues,
    isFiltered,
    filters: { sport, setSport, season, setSeason, program, setProgram, setSearchText },
  };
}
