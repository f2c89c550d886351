import { unique } from './campus.js';

export const createSportFields = fields => ({
  name: `Water Polo ${unique()}`,
  icon: 'water-polo',
  color: 'teal',
  playersNeeded: 5,
  stats: [{ name: 'Long goals', short: 'LG', scores: 2, fantasy: 3 }],
  ...fields,
});

export const publishWaiver = ({ admin }) =>
  admin.post('/waivers', { title: 'Participation agreement', body: `I accept the risks. ${unique()}` });

/** Creates an open league whose only division is filled by one `team`. */
export async function createFullLeague(campus) {
  const league = await campus.league({ divisions: [{ name: 'First', maxTeams: 1 }] });
  return { league, team: await campus.team(league) };
}

/** Puts a new student on the league's waitlist, and returns the entry with its `captain`. */
export async function joinWaitlist(campus, league, name = `Team ${unique()}`) {
  const captain = await campus.student();
  return { ...(await captain.post(`/divisions/${league.divisionId}/waitlist`, { name })), captain };
}

/** Creates a league with teams named "Seed 1", "Seed 2" and so on. */
export async function createSeededLeague(campus, teamCount, leagueFields) {
  const league = await campus.league(leagueFields);
  const teams = await Promise.all(
    Array.from({ length: teamCount }, (_, index) => campus.team(league, { name: `Seed ${index + 1}` })),
  );
  return { league, teams };
}

export const createBracketRequest = (campus, teams, fields) => ({
  divisionIds: [...new Set(teams.map(team => team.divisionId))],
  teamIds: teams.map(team => team.id),
  tiesSettled: true,
  firstDate: campus.inDays(30).slice(0, 10),
  fromTime: '18:00',
  toTime: '23:00',
  venues: [`Arena ${unique()}`],
  ...fields,
});

export const publishBracket = (campus, teams, fields) =>
  campus.admin.post(`/leagues/${teams[0].leagueId}/brackets`, createBracketRequest(campus, teams, fields));

/** Creates a league with a published bracket. `games` are in order of round and position. */
export async function createPlayoffs(campus, teamCount) {
  const { league, teams } = await createSeededLeague(campus, teamCount);
  const { id: bracketId, games } = await publishBracket(campus, teams);
  return { league, teams, bracketId, games };
}

export const getLeagueStatus = async ({ admin }, league) => (await admin.get(`/leagues/${league.id}`)).status;

export const listInboxTitles = async person => (await person.get('/me/inbox')).items.map(notice => notice.title);
