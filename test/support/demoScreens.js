import { readFileSync, readdirSync } from 'node:fs';
import { sql } from 'kysely';
import { rowsOf } from '../../server/src/platform/database.js';

const FEATURES_DIRECTORY = new URL('../../mobile/src/features/', import.meta.url);
const SIGNED_OUT_PATTERNS = /^\/(sign-in|sign-up|forgot-password|sso|unsubscribe)/;

// For each path prefix with a parameter, the query that selects a demo record for it.
const ID_QUERY_BY_PREFIX = {
  '/admin/leagues/:id/free-agents': "select id from leagues where name = 'Late-Night Dodgeball'",
  '/admin/leagues/:id/registration': "select id from leagues where name = 'Late-Night Dodgeball'",
  '/admin/leagues/': "select id from leagues where status = 'active' and sport = 'basketball'",
  '/admin/closures/': 'select id from closures',
  '/admin/fitness/': 'select class_id as id from bookings order by created_at desc',
  '/admin/games/': "select id from games where status = 'scheduled' and not is_playoff order by starts_at desc",
  '/admin/notices/': "select id from notices where kind = 'announcement'",
  '/admin/players/': "select id from users where email = 'maya@larkfield.example'",
  '/leagues/:id/': "select id from leagues where name = 'Late-Night Dodgeball'",
  '/leagues/': "select id from leagues where status = 'active' and sport = 'basketball'",
  '/clubs/': 'select id from clubs order by name',
  '/games/': "select id from games where status = 'final' order by starts_at desc",
  '/groups/': 'select group_id as id from cup_totals order by rank',
  '/join/': 'select invite_code as id from teams order by created_at desc',
  '/players/': "select id from users where email = 'theo@larkfield.example'",
  '/teams/': "select id from teams where name = 'Net Gains' order by created_at desc",
  '/trophies/': "select league_id as id from awards where kind = 'trophy'",
};

/** Reads the path patterns from the source, because Node cannot import the app's route files. */
function listPathPatterns() {
  const routeFiles = readdirSync(FEATURES_DIRECTORY, { recursive: true }).filter(file => file.endsWith('/routes.js'));
  const source = routeFiles.map(file => readFileSync(new URL(file, FEATURES_DIRECTORY), 'utf8')).join('\n');
  return [...source.matchAll(/path: '([^']+)'/g)].map(([, pattern]) => `/${pattern}`);
}

async function resolvePath(db, pattern) {
  if (!pattern.includes(':')) return pattern;
  const prefix = Object.keys(ID_QUERY_BY_PREFIX).find(candidate => pattern.startsWith(candidate));
  if (!prefix) throw new Error(`ID_QUERY_BY_PREFIX has no entry for ${pattern}`);
  const [{ id }] = await rowsOf(db, sql.raw(`${ID_QUERY_BY_PREFIX[prefix]} limit 1`));
  return pattern.replace(':sport', 'basketball').replace(/:\w+\??/, id);
}

/** Returns `{ pattern, path, email }` for every signed-in screen, with a demo login that may open it. */
export function listDemoScreens(db) {
  const patterns = listPathPatterns().filter(pattern => !SIGNED_OUT_PATTERNS.test(pattern));
  return Promise.all(
    patterns.map(async pattern => ({
      pattern,
      path: await resolvePath(db, pattern),
      email: `${pattern.startsWith('/admin') ? 'director' : 'maya'}@larkfield.example`,
    })),
  );
}
