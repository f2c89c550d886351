import { existsSync, readdirSync } from 'node:fs';

const FOLDER = new URL('../features/', import.meta.url);

/** Imports one well-known file, such as `routes.js`, from every feature that has it. Gives `[noun, module]` pairs. */
export function importFromFeatures(file) {
  const nouns = readdirSync(FOLDER).filter(noun => existsSync(new URL(`${noun}/${file}`, FOLDER)));
  return Promise.all(nouns.sort().map(async noun => [noun, await import(new URL(`${noun}/${file}`, FOLDER))]));
}

/** What the features offer: routes, messages for their constraints, listeners, jobs and sweeps. */
export async function loadFeatures() {
  const modulesOf = async file => (await importFromFeatures(file)).map(([, module]) => module);
  const [routes, listeners, jobs] = await Promise.all(['routes.js', 'listeners.js', 'jobs.js'].map(modulesOf));
  const merge = (modules, name) => Object.assign({}, ...modules.map(module => module[name]));
  return {
    routes: routes.flatMap(module => module.default),
    constraints: merge(routes, 'constraints'),
    listeners: listeners.map(module => module.default),
    jobs: merge(jobs, 'jobs'),
    sweeps: merge(jobs, 'sweeps'),
  };
}
