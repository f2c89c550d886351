export function describeRoster(team, league, t) {
  const playerCount = t('registration.playerCount', { count: team.memberCount });
  if (team.rosterState !== 'short') return playerCount;
  return `${playerCount} · ${t('registration.needsMore', { count: league.minRoster - team.memberCount })}`;
}
