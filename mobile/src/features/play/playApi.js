import difference from 'lodash/difference';
import { useState } from 'react';
import { useMe, useRead } from '../../api';

/** Reads the Play tab. It subscribes to the user's own teams, so a score elsewhere on campus causes no refetch. */
export function usePlay() {
  const [teamIds, setTeamIds] = useState([]);
  const read = useRead('/me/play', {
    topics: ['myGames', 'myTeams', 'myVotes', 'inbox', ...teamIds.map(id => `team:${id}`)],
  });
  const newTeamIds = difference(read.data?.teamIds, teamIds);
  if (newTeamIds.length) setTeamIds([...teamIds, ...newTeamIds]);
  return read;
}

export function useWeeklyStreak() {
  const me = useMe();
  return useRead('/me/streak', { topics: [`player:${me.id}`] });
}
