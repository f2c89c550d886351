import { spawn } from 'node:child_process';
import { createServer } from 'vite';
import { migrate } from '../server/src/platform/migrate.js';
import { runCommand } from '../server/src/platform/settings.js';
import { createDatabase, databaseExists, databaseName, localDatabaseUrl, onServer } from './database.js';
import { DEMO_PASSWORD, LOGINS } from './demo/logins.js';
import { seedOnce } from './demo/seed.js';
import { SSO_ACCOUNTS, SSO_SCHOOL, startSsoSchool } from './demo/ssoSchool.js';
import { environmentFor, freePort } from './environment.js';
import { startMailbox } from './standIns/mailbox.js';
import { serveMailboxPage } from './standIns/mailboxPage.js';

await runCommand(async () => {
  const databaseUrl = localDatabaseUrl();
  await onServer(async client => {
    const name = databaseName(databaseUrl);
    if (!(await databaseExists(client, name))) await createDatabase(client, name);
  });
  await migrate(databaseUrl);

  const [mailbox, apiPort] = [await startMailbox(), await freePort()];
  const port = Number(process.env.PORT || 3000);
  const env = { ...environmentFor({ url: databaseUrl }, mailbox, apiPort), PUBLIC_URL: `http://localhost:${port}` };
  await seedOnce(env);
  await startSsoSchool(env);

  const api = spawn(process.execPath, ['--watch', '--watch-preserve-output', `${import.meta.dirname}/server.js`], {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  process.on('exit', () => api.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));
  while (!(await fetch(`http://127.0.0.1:${apiPort}/api/health`).catch(() => null))?.ok) {
    await new Promise(resolve => setTimeout(resolve, 200));
  }

  const web = await createServer({
    configFile: `${import.meta.dirname}/app/vite.config.mjs`,
    logLevel: 'warn',
    server: {
      port,
      host: process.env.HOST || '127.0.0.1',
      strictPort: true,
      proxy: { '/api/': { target: `http://127.0.0.1:${apiPort}`, ws: true } },
    },
  });
  await web.listen();

  console.log(`\nPinnie   ${env.PUBLIC_URL}\nMailbox  ${await serveMailboxPage(mailbox)}\n`);
  console.log(`Test logins, all with the password ${DEMO_PASSWORD}`);
  for (const { email, description } of LOGINS) console.log(`  ${email.padEnd(30)}${description}`);
  console.log(`${SSO_SCHOOL.name}, under "Sign in with your school"`);
  for (const { email, description } of SSO_ACCOUNTS) console.log(`  ${email.padEnd(30)}${description}`);
});
