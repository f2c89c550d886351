import { buildServer } from './app.js';
import { closeParts } from './parts.js';
import { startJobs } from './platform/jobs.js';

const IDLE_CHECK_INTERVAL_MS = 100;

/** A connection that is busy when closing starts would otherwise stay open for its whole keep-alive timeout. */
async function closeHttpServer(app) {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(timer);
}

/** Listens and works the job queue. `stop` lets requests and jobs finish first. */
export async function serve(parts, options) {
  const app = await buildServer(parts, options);
  const jobs = await startJobs(parts);
  await app.listen({ port: parts.settings.port, host: parts.settings.host });
  return {
    app,
    async stop() {
      await jobs.stop();
      await closeHttpServer(app);
      await closeParts(parts);
    },
  };
}

export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => (stopping ??= stop().then(() => process.exit(0))));
}
