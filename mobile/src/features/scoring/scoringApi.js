import { useList, useRead } from '../../api';

const PAGE_SIZE = 200;

export const getScoresheetUrl = gameId => `/games/${gameId}/scoresheet`;
export const getDateParams = date => ({ date, limit: PAGE_SIZE });

export const useScoresheet = gameId => useRead(getScoresheetUrl(gameId), { topics: [`game:${gameId}`, 'clearance'] });

export const useScoreWrites = gameId =>
  useList(`/games/${gameId}/score-writes`, { params: { limit: 20 }, topics: [`game:${gameId}`] });

export const useGamesOnDate = date => useList('/scoring/games', { params: getDateParams(date), topics: ['games'] });
export const useGamesMissingScores = () => useList('/scoring/missing', { topics: ['games'] });

/** Fetches every page of the scoresheets for `date`. */
export async function fetchScoresheets(request, date) {
  const scoresheets = [];
  let cursor;
  do {
    const page = await request({ url: '/scoresheets', params: { ...getDateParams(date), cursor } });
    scoresheets.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return scoresheets;
}
