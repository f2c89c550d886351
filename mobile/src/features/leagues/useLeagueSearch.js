import { useState } from 'react';
import { useParam } from '../../navigation';
import { useLeagues } from './leaguesApi';

/**
 * The leagues that match the filters in the screen's URL. With no season and no search text, only leagues with one of
 * `currentStatuses` are listed.
 */
export function useLeagueSearch(currentStatuses) {
  const [sport, setSport] = useParam('sport', '');
  const [season, setSeason] = useParam('season', '');
  const [program, setProgram] = useParam('program', '');
  const [searchText, setSearchText] = useState('');
  const statuses = season || searchText ? [...currentStatuses, 'complete'] : currentStatuses;
  const leagues = useLeagues({ status: statuses.join(','), sport, season, program, q: searchText });

  return {
    leagues,
    isFiltered: Boolean(sport || season || program || searchText),
    filters: { sport, setSport, season, setSeason, program, setProgram, setSearchText },
  };
}
