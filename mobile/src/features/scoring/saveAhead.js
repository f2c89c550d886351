import { isCalledOff, isFinished } from '@pinnie/rules/games';
import sortBy from 'lodash/sortBy';
import { fetchScoresheets, getDateParams, getScoresheetUrl } from './scoringApi';

// About half of the read cache at 25 players a game, so that scoresheets do not evict everything else.
const MAX_CACHED_SCORESHEETS = 100;

/** Caches today's games and rosters for admins and scorekeepers, unplayed games first. */
export default async function cacheScoresheets({ save, saveReply, request, me, today }) {
  if (me.role !== 'admin' && me.scorekeeperOf.length === 0) return;
  const scoresheets = sortBy(await fetchScoresheets(request, today), game => isFinished(game) || isCalledOff(game));
  for (const scoresheet of scoresheets.slice(0, MAX_CACHED_SCORESHEETS)) {
    saveReply(getScoresheetUrl(scoresheet.id), scoresheet);
  }
  await save('/scoring/games', getDateParams(today));
}
