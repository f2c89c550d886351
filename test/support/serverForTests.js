import { after, afterEach } from 'node:test';
import { startTestServer } from './testServer.js';

/** One server for a test file, with its clock set right after each test. Each test makes its own `server.campus()`. */
export async function serverForTests(options) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.reset());
  after(() => server.stop());
  return server;
}
