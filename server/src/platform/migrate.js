import { readFile, readdir } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { connectDatabase } from './database.js';
import { SetupError } from './settings.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

/** Every migration as `[name, SQL]`, in order. */
export async function readMigrations() {
  const files = (await readdir(FOLDER)).filter(file => file.endsWith('.sql')).sort();
  return Promise.all(
    files.map(async file => [file.replace('.sql', ''), await readFile(new URL(file, FOLDER), 'utf8')]),
  );
}

const provider = {
  getMigrations: async () =>
    Object.fromEntries((await readMigrations()).map(([name, text]) => [name, { up: db => sql.raw(text).execute(db) }])),
};

/** Brings the schema up to date. Several processes may call it at once. */
export async function migrate(databaseUrl) {
  const db = connectDatabase(databaseUrl, 2);
  try {
    await sql`select 1`.execute(db).catch(error => {
      throw new SetupError(`PostgreSQL cannot be used at DATABASE_URL: ${error.message || error.code}`);
    });
    await db.connection().execute(async holder => {
      await sql`select pg_advisory_lock(hashtextextended('migrate', 0))`.execute(holder);
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
      const { error } = await new Migrator({ db, provider }).migrateToLatest();
      if (error) throw error;
    });
  } finally {
    await db.destroy();
  }
}
