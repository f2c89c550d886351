import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { environmentFor, freePort } from '../../dev/environment.js';
import { startMailbox } from '../../dev/standIns/mailbox.js';
import { connectDatabase } from '../../server/src/platform/database.js';
import { readSettings } from '../../server/src/platform/settings.js';
import { PASSWORD, campusOf, enter, unique } from './campus.js';
import { createScratchDatabase } from './scratchDatabase.js';
import { waitUntil } from './waitUntil.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server/src', import.meta.url));
const START_TIMEOUT_MS = 90_000;

export const SERVER_ENTRY_POINT = `${SERVER_DIRECTORY}/main.js`;
export const runProgram = promisify(execFile);

/** Spawns `entryPoint` on a free port and waits for `/api/health`. `output` collects its stdout and stderr. */
export async function spawnServer(entryPoint, environment) {
  const port = await freePort();
  const child = spawn(process.execPath, [entryPoint], {
    env: { ...environment, NODE_ENV: 'production', PORT: port, PUBLIC_URL: `http://127.0.0.1:${port}` },
  });
  const exit = once(child, 'close');
  const server = {
    origin: `http://127.0.0.1:${port}`,
    pid: child.pid,
    output: '',
    async kill(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (server.output += chunk));

  await waitUntil(async () => {
    if (child.exitCode !== null) throw new Error(`${entryPoint} exited with code ${child.exitCode}: ${server.output}`);
    const response = await fetch(`${server.origin}/api/health`).catch(() => null);
    return response?.ok;
  }, START_TIMEOUT_MS);
  return server;
}

/** Creates a scratch database and a mailbox, on which the production commands run as child processes. */
export async function createDeployment(templateName) {
  const [database, mailbox] = await Promise.all([createScratchDatabase(templateName), startMailbox()]);
  const environment = environmentFor(database, mailbox, 0);
  const servers = [];

  const deployment = {
    database,
    mailbox,
    environment,
    settings: readSettings(environment),
    db: connectDatabase(database.url, 4),

    async startServer(overrides) {
      const server = await spawnServer(SERVER_ENTRY_POINT, { ...environment, ...overrides });
      servers.push(server);
      return server;
    },

    async createCampus(server) {
      const email = `director-${unique()}@example.edu`;
      const options = ['--name', `College ${unique()}`, '--timezone', 'America/New_York', '--admin', email, '--open'];
      const command = [`${SERVER_DIRECTORY}/commands/createSchool.js`, ...options];
      const { stdout } = await runProgram(process.execPath, command, { env: environment });
      const code = stdout.trim().split(/\s+/).at(-1);
      return campusOf(await enter(server.origin, 'reset', { email, code, password: PASSWORD }));
    },

    async stop() {
      await Promise.all(servers.map(server => server.kill('SIGKILL')));
      await Promise.all([deployment.db.destroy(), deployment.mailbox.close()]);
      await database.drop();
    },
  };
  return deployment;
}
