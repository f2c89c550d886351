import compress from '@fastify/compress';
import Fastify from 'fastify';
import { errorReply } from './platform/errorReplies.js';
import { translatorFor } from './platform/language.js';
import { addRoute } from './platform/routes.js';
import { webApp } from './platform/webApp.js';

const BODY_LIMIT = 256 * 1024;
// A reply under the threshold fits in TCP's initial window of ten segments, so compressing it saves no round trip.
const COMPRESSION = { threshold: 14_000, encodings: ['gzip'], zlibOptions: { level: 1 }, globalDecompression: false };

// A path or query can hold a token, and a database error the values of a row, so neither is logged.
const describeRequest = request => ({ method: request.method, route: request.routeOptions.url, ip: request.ip });
const describeError = ({ name, message, code, stack }) => ({ name, message, code, stack });

/** Builds the server from its parts, without listening. `webRoot` is the folder of the built web app. */
export async function buildServer(parts, { webRoot } = {}) {
  const { settings, features, live } = parts;

  function sendError(error, request, reply) {
    const { status, body } = errorReply(error, translatorFor(request.who?.language), features.constraints);
    if (status >= 500)
      request.log.error({ ...describeRequest(request), error: describeError(error) }, 'Request failed');
    return reply.code(status).send(body);
  }

  const app = Fastify({
    logger: { level: settings.logLevel },
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
  });
  parts.log = app.log;
  app.decorateRequest('who', null);
  app.setErrorHandler(sendError);
  // Mail programs post a form to unsubscribe. Its body says nothing that is needed.
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'buffer' },
    async () => null,
  );
  // Many HTTP clients send this content type on every request, including those without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.addHook('onResponse', (request, reply, done) => {
    if (request.method !== 'GET' || reply.statusCode >= 400) {
      request.log.info({ ...describeRequest(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    }
    done();
  });

  await app.register(async api => {
    await api.register(compress, COMPRESSION);
    for (const route of features.routes) addRoute(api, parts, route);
  });
  await app.register(webApp, { root: webRoot, publicUrl: settings.publicUrl });

  live.attach(app.server, parts);
  app.addHook('preClose', () => live.close());
  return app;
}
