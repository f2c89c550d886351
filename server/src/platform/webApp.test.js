import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { webApp } from './webApp.js';

const root = await mkdtemp(`${tmpdir()}/pinnie-web-`);
await mkdir(`${root}/assets`);
await writeFile(`${root}/index.html`, '<!doctype html>');
await writeFile(`${root}/assets/index-abc.js`, '');
after(() => rm(root, { recursive: true }));

const app = Fastify().register(webApp, { root, publicUrl: 'https://rec.example.edu' });

test('the page has a content security policy at every address that serves it', async () => {
  for (const url of ['/', '/index.html', '/play']) {
    assert.match((await app.inject(url)).headers['content-security-policy'], /default-src 'self'/, url);
  }
});

test('a script forbids content sniffing and omits the policy', async () => {
  const { headers } = await app.inject('/assets/index-abc.js');
  assert.deepEqual([headers['x-content-type-options'], headers['content-security-policy']], ['nosniff', undefined]);
});
