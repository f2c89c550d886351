import { setTimeout as sleep } from 'node:timers/promises';
import { check } from '@pinnie/rules/validation';
import Fastify from 'fastify';
import { errorReply } from '../../../server/src/platform/errorReplies.js';
import { InvalidInput, noSession, notAllowed, notFound } from '../../../server/src/platform/errors.js';
import { translatorFor } from '../../../server/src/platform/language.js';
import { accountRoutes } from './accountRoutes.js';
import { campusRoutes } from './campusRoutes.js';
import { leagueRoutes } from './leagueRoutes.js';
import { createState } from './state.js';

const ROUTES = { ...accountRoutes, ...leagueRoutes, ...campusRoutes };

function authenticate(state, access, request) {
  if (access === 'public') return null;
  const user = state.userByAccessToken.get(request.headers.authorization?.replace('Bearer ', ''));
  if (!state.users.includes(user)) throw noSession();
  if (access === 'admin' && user.role !== 'admin') throw notAllowed();
  return user;
}

function validateBody(schema, body) {
  const { value, problems } = check(schema, body ?? {});
  if (problems) throw new InvalidInput(problems);
  return value;
}

function runRoute(state, route, request) {
  if (!route) throw notFound();
  const user = authenticate(state, route.access, request);
  const body = route.schema && validateBody(route.schema, request.body);
  const runHandler = () => route.handle({ state, user, body, params: request.params, query: request.query });
  const idempotencyKey = request.headers['idempotency-key'];
  if (!user || !idempotencyKey) return runHandler();

  const responseKey = `${user.id} ${idempotencyKey}`;
  if (!state.responseByKey.has(responseKey)) state.responseByKey.set(responseKey, structuredClone(runHandler()));
  return state.responseByKey.get(responseKey);
}

/**
 * Starts an in-memory server for one school, whose admin signs in with `adminCredentials`.
 *
 * `PUT /api/stand-in/failures` replaces the list of injected failures and clears the request log, which
 * `GET /api/stand-in/requests` returns. A failure applies to `route` (such as `GET /leagues`; by default every route)
 * for `count` requests (by default all), and has one of:
 * - `status`, with an optional `message`: the response is that error.
 * - `delayMs`: the response is late.
 * - `drop`: the connection closes before the route runs (`request`) or after it has run (`response`).
 */
export async function startMemoryServer(adminCredentials) {
  const state = createState(adminCredentials);
  const app = Fastify({ forceCloseConnections: true });
  let failures = [];
  let requestLog = [];

  function takeFailure(routeKey) {
    const failure = failures.find(({ route = routeKey, count }) => route === routeKey && count !== 0);
    if (failure?.count) failure.count--;
    return failure ?? {};
  }

  async function handleRequest(routeKey, request, reply) {
    requestLog.push(routeKey);
    const { status, message = 'Injected failure', delayMs, drop } = takeFailure(routeKey);
    if (status) return reply.code(status).send({ code: 'injected', message });
    if (delayMs) await sleep(delayMs, undefined, { ref: false });

    const result = drop === 'request' ? null : runRoute(state, ROUTES[routeKey], request);
    if (drop) return reply.hijack().raw.destroy();
    return reply.code(ROUTES[routeKey].status ?? 200).send(result);
  }

  for (const routeKey of Object.keys(ROUTES)) {
    const [method, url] = routeKey.split(' ');
    app.route({ method, url: `/api${url}`, handler: (request, reply) => handleRequest(routeKey, request, reply) });
  }
  app.get('/api/stand-in/requests', () => requestLog);
  app.put('/api/stand-in/failures', request => {
    failures = request.body;
    requestLog = [];
    return failures;
  });
  app.setNotFoundHandler((request, reply) => handleRequest(`${request.method} ${request.url}`, request, reply));
  app.setErrorHandler((error, _request, reply) => {
    const { status, body } = errorReply(error, translatorFor('en'), {});
    return reply.code(status).send(body);
  });

  return { origin: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
