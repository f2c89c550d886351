import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const APP = fileURLToPath(new URL('../../mobile', import.meta.url));

export const WEB_ROOT = `${APP}/dist`;

/** Makes the production web build, unless SKIP_BUILD is set. */
export default function buildWeb() {
  if (process.env.SKIP_BUILD) return;
  execFileSync('npx', ['vite', 'build', '--logLevel', 'error'], {
    cwd: APP,
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
