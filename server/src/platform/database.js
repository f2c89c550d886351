import { Kysely, sql } from 'kysely';
import difference from 'lodash/difference.js';
import memoize from 'lodash/memoize.js';
import snakeCase from 'lodash/snakeCase.js';
import pg from 'pg';
import { SnakeCaseDialect, camelCaseRowsPlugin } from './identifierCase.js';

const { INT8, NUMERIC, DATE, TIME } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, day => day);
types.setTypeParser(TIME, time => time.slice(0, 5));

const MAX_PREPARED = 600;
const MAX_PREPARED_PARAMETERS = 30;
const statementNames = new Map();

/** Names its statements, so that PostgreSQL parses each once per connection. Planning costs more than most reads. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    if (
      typeof text !== 'string' ||
      !Array.isArray(values) ||
      !values.length ||
      values.length > MAX_PREPARED_PARAMETERS
    ) {
      return super.query(text, values, callback);
    }
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED)
      statementNames.set(text, `s${statementNames.size}`);
    return super.query({ text, name: statementNames.get(text) }, values, callback);
  }
}

/** A dropped connection fails the query that was using it, so the pool's own error events need no handling. */
function ignoreConnectionErrors(pool) {
  const ignoreError = () => {};
  return pool.on('error', ignoreError).on('connect', client => client.on('error', ignoreError));
}

export const createPool = (connectionString, max) =>
  ignoreConnectionErrors(
    new pg.Pool({
      connectionString,
      max,
      types,
      Client: PreparingClient,
      connectionTimeoutMillis: 14_000,
      // The default `random_page_cost` models a spinning disk, and prefers table scans to a few index lookups.
      options: '-c jit=off -c random_page_cost=1.1',
    }),
  );

/** Creates a pool with pg's default type parsers, which the job queue expects. */
export const createJobPool = connectionString => ignoreConnectionErrors(new pg.Pool({ connectionString, max: 5 }));

/** Columns are snake_case in SQL and camelCase in JavaScript. Keys inside JSON are left as they are. */
export const connectDatabase = (connectionString, max = 10) =>
  new Kysely({
    dialect: new SnakeCaseDialect({ pool: createPool(connectionString, max) }),
    plugins: [camelCaseRowsPlugin],
  });

/** Runs a statement made with the `sql` tag and gives its rows. */
export const rowsOf = async (db, statement) => (await statement.execute(db)).rows;

/**
 * For `where(column, '=', anyOf(ids))`: one parameter for any number of `values`, including none. A single value is
 * sent as a scalar, because PostgreSQL replans a statement on every call while its array has only one element.
 */
export const anyOf = values => (values.length === 1 ? sql`${values[0]}` : sql`any(${values})`);

/** For `where(column, 'like', containing(text))`, with the user's own % and _ taken as text. */
export const containing = text => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Waits for a named lock, and holds it until the transaction ends. */
export const lock = (db, name) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);

const toSqlName = memoize(name => snakeCase(name));

function asRecords(table, rows) {
  const fields = Object.keys(rows[0]);
  const names = fields.map(toSqlName);
  const json = JSON.stringify(rows.map(row => Object.fromEntries(fields.map((field, i) => [names[i], row[field]]))));
  return { names, records: sql`json_populate_recordset(null::${sql.table(table)}, ${json})` };
}

/** Inserts any number of rows in one statement. Every row has the fields of the first. */
export async function insertMany(db, table, rows, onConflict = sql``) {
  if (!rows.length) return;
  const { names, records } = asRecords(table, rows);
  const columns = sql.join(names.map(name => sql.id(name)));
  await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${records} ${onConflict}`.execute(db);
}

/** As `insertMany`, but updates the stored row with the same `keyFields` if it differs, except its `insertOnlyFields`. */
export async function upsertMany(db, table, rows, { keyFields, insertOnlyFields = [] }) {
  if (!rows.length) return;
  const listColumns = (fields, prefix = '') => sql.raw(fields.map(field => `${prefix}"${toSqlName(field)}"`).join());
  const updatedFields = difference(Object.keys(rows[0]), keyFields, insertOnlyFields);
  const newValues = sql`row(${listColumns(updatedFields, 'excluded.')})`;
  const onConflict = sql`
    on conflict (${listColumns(keyFields)}) do update set (${listColumns(updatedFields)}) = ${newValues}
    where row(${listColumns(updatedFields, `${toSqlName(table)}.`)}) is distinct from ${newValues}`;
  await insertMany(db, table, rows, onConflict);
}

/** Updates any number of rows by `id` in one statement, leaving alone those that would not change. */
export async function updateMany(db, table, rows) {
  if (!rows.length) return;
  const { names, records } = asRecords(table, rows);
  const columnsOf = (...prefix) => sql.join(names.filter(name => name !== 'id').map(name => sql.id(...prefix, name)));
  await sql`
    update ${sql.table(table)} stored set (${columnsOf()}) = row(${columnsOf('given')})
    from ${records} given
    where stored.id = ${anyOf(rows.map(row => row.id))} and stored.id = given.id
      and row(${columnsOf('stored')}) is distinct from row(${columnsOf('given')})`.execute(db);
}
