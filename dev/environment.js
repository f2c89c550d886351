import { once } from 'node:events';
import { createServer } from 'node:net';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise(resolve => probe.close(resolve));
  return port;
}

/** The settings of a server on this machine, for development and tests. */
export const environmentFor = (database, mailbox, port) => ({
  DATABASE_URL: database.url,
  TOKEN_SECRET: 'a secret for development and tests only',
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  SMTP_URL: mailbox.url,
  MAIL_FROM: 'Pinnie <rec@example.edu>',
  HOST: '127.0.0.1',
  PORT: String(port),
  LOG_LEVEL: 'error',
});
