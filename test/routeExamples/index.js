import { readdirSync } from 'node:fs';

/**
 * Every other file in this directory exports one example for each route of a feature, keyed by method and URL:
 *
 *   'PATCH /games/:id': {
 *     allowed: [],
 *     createRequest: async ({ campus, game }) => ({ sender: campus.admin, params: { id: game.id }, body: { venue: 'Court 2' } }),
 *   }
 *
 * `createRequest(fixture)` returns a request that succeeds: `{ sender, params?, query?, body? }`, where `sender` is an
 * API client. It creates any other record through the API, with `unique()` in names, since one school runs many
 * examples. The fixture has `campus`, `stranger`, `mailbox`, and a new `league`, `home`, `away` and future `game`
 * from `campus.matchup({ size: 2 })`. It has `runJobs` where the server does not run its job queue.
 *
 * `allowed` lists the outsiders who may send that same request. Every other outsider must get 401, 403 or 404.
 *   stranger     has no session
 *   student      is in the school, but on no team
 *   scorekeeper  is a student who keeps score for another league of the school
 *   otherAdmin   is an admin of another school, and must never see or change this school's data
 *
 * Where no request can succeed without moving the clock or visiting an identity provider, `expectedStatus` gives the
 * status that `sender` gets.
 */
export async function loadRouteExamples(featureNames) {
  const fileNames = readdirSync(import.meta.dirname)
    .filter(fileName => fileName !== 'index.js')
    .filter(fileName => !featureNames || featureNames.includes(fileName.replace('.js', '')));
  const modules = await Promise.all(fileNames.map(fileName => import(`./${fileName}`)));
  return Object.assign({}, ...modules.map(module => module.default));
}
