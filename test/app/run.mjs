import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { seedOnce } from '../../dev/demo/seed.js';
import { startMemoryServer } from '../../dev/standIns/memoryServer/index.js';
import { PASSWORD } from '../support/campus.js';
import { listDemoScreens } from '../support/demoScreens.js';
import { startTestServer } from '../support/testServer.js';

// The servers are ES modules, which Jest's CommonJS runtime cannot load, so they run in this parent process.
const realServer = await startTestServer({ live: true });
await seedOnce(realServer.environment);
const { admin } = await realServer.campus();
const adminCredentials = { email: admin.email, password: PASSWORD };
const memoryServer = await startMemoryServer(adminCredentials);

const APP_TEST_CONFIG = JSON.stringify({
  adminCredentials,
  realOrigin: realServer.origin,
  memoryOrigin: memoryServer.origin,
  demoScreens: await listDemoScreens(realServer.db),
});
const jest = spawn('npx', ['jest', '--config', 'test/app/jest.config.js', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, APP_TEST_CONFIG },
});
const [exitCode] = await once(jest, 'exit');

await Promise.all([realServer.stop(), memoryServer.stop()]);
process.exitCode = exitCode ?? 1;
