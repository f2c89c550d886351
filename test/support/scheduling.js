import { readFileSync } from 'node:fs';
import { addDays, dayOf, weekStartOf } from '@pinnie/rules/time';
import { waitUntil } from './waitUntil.js';

export const TEAM_NAMES = ['Net Gains', 'Air Ballers', 'Café Crew', 'Brick Layers', 'Hoop Dreams'];

/** Creates an open league with one team for each of `teamNames`, and returns it with its `teams`. */
export async function createLeagueWithTeams(campus, teamNames = TEAM_NAMES, leagueFields = {}) {
  const league = await campus.league(leagueFields);
  return {
    ...league,
    teams: await Promise.all(teamNames.map(name => campus.team(league, { name, size: league.minRoster }))),
  };
}

/** Returns a Sunday that is at least a week away, so that no test depends on today's weekday. */
export const getSeasonStart = campus => weekStartOf(dayOf(campus.inDays(14), campus.school.timezone));

/** Returns settings for five weeks on Court 1. */
export function createDraftSettings(campus, leagues, overrides) {
  const firstDate = getSeasonStart(campus);
  const divisionIds = leagues.map(league => league.divisionId);
  return { divisionIds, firstDate, lastDate: addDays(firstDate, 34), venues: ['Court 1'], ...overrides };
}

/** Starts a draft and returns it once it is generated. Pass `runJobs` if the server does not run jobs by itself. */
export async function generateDraft(admin, settings, runJobs) {
  await admin.post('/schedule/drafts', settings);
  await runJobs?.();
  return waitUntil(async () => {
    const { draft } = await admin.get('/schedule/draft');
    return draft.status !== 'generating' && draft;
  });
}

export const getImportFixturePath = fileName => new URL(`../fixtures/imports/${fileName}`, import.meta.url).pathname;
export const createUpload = content => ({ name: 'schedule.csv', base64: Buffer.from(content).toString('base64') });
export const readImportFixture = fileName => createUpload(readFileSync(getImportFixturePath(fileName)));
