import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import snakeCase from 'lodash/snakeCase.js';
import pg from 'pg';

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
      options: '-c jit=off',
    }),
  );

/** Creates a pool with pg's default type parsers, which the job queue expects. */
export const createJobPool = connectionString => ignoreConnectionErrors(new pg.Pool({ connectionString, max: 5 }));

/** Columns are snake_case in SQL and camelCase in JavaScript. Keys inside JSON are left as they are. */
export const connectDatabase = (connectionString, max = 10) =>
  new Kysely({
    dialect: new PostgresDialect({ pool: createPool(connectionString, max) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

/** Runs a statement made with the `sql` tag and gives its rows. */
export const rowsOf = async (db, statement) => (await statement.execute(db)).rows;

/** For `where(column, '=', anyOf(ids))`: one parameter however long the list, which may be empty. */
export const anyOf = values => sql`any(${values})`;

/** For `where(column, 'like', containing(text))`, with the user's own % and _ taken as text. */
export const containing = text => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Waits for a named lock, and holds it until the transaction ends. */
export const lock = (db, name) => sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);

function asRecords(table, rows) {
  const fields = Object.keys(rows[0]);
  const names = fields.map(snakeCase);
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

/** Updates any number of rows by `id` in one statement, leaving alone those that would not change. */
export async function updateMany(db, table, rows) {
  if (!rows.length) return;
  const { names, records } = asRecords(table, rows);
  const columnsOf = (...prefix) => sql.join(names.filter(name => name !== 'id').map(name => sql.id(...prefix, name)));
  await sql`
    update ${sql.table(table)} stored set (${columnsOf()}) = row(${columnsOf('given')})
    from ${records} given
    where stored.id = any(${rows.map(row => row.id)}) and stored.id = given.id
      and row(${columnsOf('stored')}) is distinct from row(${columnsOf('given')})`.execute(db);
}
