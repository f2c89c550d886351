import { fileURLToPath } from 'node:url';
import { makeParts } from './parts.js';
import { migrate } from './platform/migrate.js';
import { readSettings, runCommand } from './platform/settings.js';
import { serve, stopOnSignal } from './serve.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);
  const webRoot = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
  const { stop } = await serve(await makeParts(settings), { webRoot });
  stopOnSignal(stop);
});
