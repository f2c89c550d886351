import { existsSync } from 'node:fs';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import { notFound } from './errors.js';

const SUBRESOURCE_URL = /^\/assets\/[\w.-]+\.(js|css|woff2)$/;
const SUBRESOURCE_HEADERS = { 'x-content-type-options': 'nosniff', 'cross-origin-resource-policy': 'same-origin' };

/** Serves the built web app, and its page for any address that the app routes itself. */
export async function webApp(app, { root, publicUrl }) {
  const isBuilt = Boolean(root) && existsSync(root);
  const isHttps = publicUrl.startsWith('https:');
  await app.register(helmet, {
    global: false,
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        'upgrade-insecure-requests': isHttps ? [] : null,
        'img-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'connect-src': ["'self'", 'data:', 'blob:', publicUrl.replace(/^http/, 'ws')],
      },
    },
  });
  // Helmet's other headers apply only to documents, and are larger than most script chunks.
  app.addHook('onRequest', async (request, reply) => {
    if (SUBRESOURCE_URL.test(request.url)) reply.headers(SUBRESOURCE_HEADERS);
    else await reply.helmet();
  });

  if (isBuilt) {
    await app.register(files, { root, preCompressed: true, cacheControl: false });
    app.addHook('onSend', async (request, reply) => {
      const isFingerprinted = request.url.startsWith('/assets/') && reply.statusCode < 400;
      reply.header('cache-control', isFingerprinted ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }

  app.setNotFoundHandler((request, reply) => {
    if (!isBuilt || request.method !== 'GET' || /^\/(api|assets)(\/|$)/.test(request.url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
