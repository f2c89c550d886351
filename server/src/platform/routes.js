import { ID_PATTERN, check } from '@pinnie/rules/validation';
import { InvalidInput, badInput, noSession, notAllowed, notFound } from './errors.js';
import { once } from './idempotency.js';
import { countTry } from './rateLimit.js';
import { toJsonSchema } from './reply.js';
import { getCachedBody } from './replyCache.js';
import { identify } from './sessions.js';
import { perform, transact, transactAndRollBack } from './transaction.js';

const ACCESS_LEVELS = ['public', 'account', 'member', 'scorer', 'admin'];
const RUNNERS = { plain: perform, transaction: transact, preview: transactAndRollBack };
const MAX_DEPTH = 12;
const WRITES_BY_USER = { name: 'writes', max: 3000, minutes: 1 };
// A whole campus can sit behind one address.
const WRITES_BY_ADDRESS = { name: 'publicWrites', max: 6000, minutes: 1 };

const keepsScore = (db, userId) =>
  db.selectFrom('scorekeepers').select('leagueId').where('userId', '=', userId).executeTakeFirst();

async function admit(parts, access, request) {
  if (access === 'public') return;
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  if (!token) throw noSession();
  request.who = await identify(parts, token);
  const { user, school } = request.who;
  if (access === 'account') return;
  if (!school) throw notAllowed('errors.noSchool');
  if (access === 'member' || user.role === 'admin') return;
  if (access === 'admin' || !(await keepsScore(parts.db, user.id))) throw notAllowed();
}

const isTooDeep = (value, room) =>
  typeof value === 'object' &&
  value !== null &&
  (room === 0 || Object.values(value).some(inner => isTooDeep(inner, room - 1)));

function validated(schema, given) {
  if (!schema) return undefined;
  if (isTooDeep(given, MAX_DEPTH)) throw badInput('errors.tooDeep');
  const { value, problems } = check(schema, given ?? {});
  if (problems) throw new InvalidInput(problems);
  return value;
}

function readInput(route, { params, query, body }) {
  if (Object.entries(params).some(([name, value]) => /^id$|Id$/.test(name) && !ID_PATTERN.test(value)))
    throw notFound();
  return { params, query: validated(route.query, { ...query }), body: validated(route.body, body) };
}

function respond(route, reply, result) {
  if (route.redirect) return reply.redirect(result);
  if (route.download) {
    const name = result.name.replace(/[^\w.-]+/g, '-');
    return reply.type(result.type).header('content-disposition', `attachment; filename="${name}"`).send(result.content);
  }
  if (!route.reply) return reply.code(204).send();
  return reply
    .code(route.status ?? 200)
    .type('application/json; charset=utf-8')
    .send(result);
}

/** Adds one declared route to Fastify. `docs/architecture.md` lists a route's fields. */
export function addRoute(app, parts, route) {
  const { method, url, access } = route;
  if (!ACCESS_LEVELS.includes(access)) throw new Error(`${method} ${url} must declare its access`);
  const mode = route.mode ?? (method === 'GET' ? 'plain' : 'transaction');
  const limit = route.limit ?? (method !== 'GET' && (access === 'public' ? WRITES_BY_ADDRESS : WRITES_BY_USER));
  const replySchema = route.reply && toJsonSchema(route.reply);
  const takesKey = mode === 'transaction' && access !== 'public' && !url.startsWith('/auth');

  app.route({
    method,
    url: `/api${url}`,
    bodyLimit: route.bodyLimit,
    onRequest: async (request, reply) => {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      request.who = { language: request.headers['accept-language']?.startsWith('es') ? 'es' : 'en' };
      await admit(parts, access, request);
      if (limit) await countTry(parts, limit, request.who.user?.id ?? request.ip);
    },
    handler: async (request, reply) => {
      const input = readInput(route, request);
      const key = takesKey && request.headers['idempotency-key'];
      const result = await RUNNERS[mode](parts, request.who, ctx => {
        const work = async () => {
          const value = await route.run(ctx, input);
          if (replySchema) return reply.serializeInput(value, replySchema);
          return route.download || route.redirect ? value : undefined;
        };
        if (route.loadVersion) {
          const loadVersion = () => route.loadVersion(ctx, input);
          return getCachedBody(reply, { key: `${ctx.schoolId} ${request.url}`, loadVersion, createBody: work });
        }
        return key ? once(ctx, key, `${method} ${request.url}`, work) : work();
      });
      return respond(route, reply, result);
    },
  });
}
