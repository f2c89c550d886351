import { getCupYear } from '@pinnie/rules/groups';
import { unique } from './campus.js';

export const createGroup = (campus, fields) =>
  campus.admin.post('/groups', { name: `Group ${unique()}`, kind: 'greek', ...fields });

export const approveTeam = (campus, team) => campus.admin.put(`/teams/${team.id}/affiliation`, { status: 'approved' });

/**
 * Creates a group league with two teams, whose affiliations are pending, and a game between them that starts now.
 * `year` is that game's cup year.
 */
export async function createGroupMatchup(campus, groupNames = [`Alpha ${unique()}`, `Beta ${unique()}`]) {
  const league = await campus.league({ isGroupLeague: true });
  const [homeGroup, awayGroup] = await Promise.all(groupNames.map(name => createGroup(campus, { name })));
  const home = await campus.team(league, { name: 'Alpha Aces', groupId: homeGroup.id });
  const away = await campus.team(league, { name: 'Beta Blockers', groupId: awayGroup.id });
  const game = await campus.game(home, away, { startsAt: campus.inDays(0), venue: '' });
  return { league, homeGroup, awayGroup, home, away, game, year: getCupYear(game.startsAt, campus.school.timezone) };
}
