import { getDefaultTeamCount, rankCandidates } from '@pinnie/rules/playoffs';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';

/** Holds the seeding of `teams`. It follows the standings until staff reorder it or change the team count. */
export function useSeedOrder(league, teams, divisionCount) {
  const [manualOrder, setManualOrder] = useState([]);
  const [manualCount, setManualCount] = useState(null);
  const { qualified, excluded } = rankCandidates(teams, league);
  const ordered = sortBy(qualified, team => (manualOrder.includes(team.id) ? manualOrder.indexOf(team.id) : Infinity));
  const teamCount = Math.min(
    manualCount ?? getDefaultTeamCount(league, divisionCount, qualified.length),
    qualified.length,
  );
  const seeds = ordered.slice(0, teamCount);
  const tiedIds = seeds.filter(team => team.tiedWith.length > 0).flatMap(team => [team.id, ...team.tiedWith]);

  function swapTeams(index, otherIndex) {
    const teamIds = ordered.map(team => team.id);
    [teamIds[index], teamIds[otherIndex]] = [teamIds[otherIndex], teamIds[index]];
    setManualOrder(teamIds);
  }

  return {
    ordered,
    seeds,
    excluded,
    tiedTeams: ordered.filter(team => tiedIds.includes(team.id)),
    isReordered: ordered.some((team, index) => team !== qualified[index]),
    swapTeams,
    resetOrder: () => setManualOrder([]),
    setTeamCount: setManualCount,
  };
}
