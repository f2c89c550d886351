import { line, whole } from '@pinnie/rules/validation';
import { sql } from 'kysely';
import { badInput } from './errors.js';

/** The query fields of any list. */
export const pageFields = { cursor: line(1000), limit: whole(1, 200) };

const DEFAULT_LIMIT = 50;
const SEPARATOR = '\u001f';

/**
 * One page of a query, as `{ items, next }`. `by` lists the columns or `sql` expressions that order it: none may be
 * null, and together they must be unique. The cursor holds their values, so a page costs the same however deep it is.
 */
export async function page(query, { cursor, limit = DEFAULT_LIMIT }, { by, direction = 'asc' }) {
  const keys = by.map(key => (typeof key === 'string' ? sql.ref(key) : key));
  let paged = keys
    .reduce((ordered, key) => ordered.orderBy(key, direction), query)
    .select(sql`concat_ws(chr(31), ${sql.join(keys)})`.as('pageKey'))
    .limit(limit + 1);
  if (cursor) {
    const values = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
    if (values.length !== keys.length) throw badInput('errors.unreadable');
    paged = paged.where(sql`(${sql.join(keys)})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(values)})`);
  }
  const rows = await paged.execute();
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? Buffer.from(items.at(-1).pageKey).toString('base64url') : null };
}
