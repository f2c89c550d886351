import { buildServer } from './app.js';
import { closeParts } from './parts.js';
import { startJobs } from './platform/jobs.js';

/** Listens and works the job queue. `stop` lets requests and jobs finish first. */
export async function serve(parts, options) {
  const app = await buildServer(parts, options);
  const jobs = await startJobs(parts);
  await app.listen({ port: parts.settings.port, host: parts.settings.host });
  return {
    app,
    async stop() {
      await jobs.stop();
      await app.close();
      await closeParts(parts);
    },
  };
}

export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => (stopping ??= stop().then(() => process.exit(0))));
}
