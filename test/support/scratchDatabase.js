import { createHash, randomBytes } from 'node:crypto';
import { createDatabase, databaseExists, dropDatabase, onServer, siblingUrl } from '../../dev/database.js';
import { migrate, readMigrations } from '../../server/src/platform/migrate.js';

const scratchName = () => `pinnie_scratch_${randomBytes(6).toString('hex')}`;

export async function getMigrationsDigest() {
  const migrations = JSON.stringify(await readMigrations());
  return createHash('sha256').update(migrations).digest('hex').slice(0, 12);
}

/** Returns the name of a migrated database to copy, which is created once for each state of the migrations. */
async function ensureTemplate(client) {
  const name = `pinnie_template_${await getMigrationsDigest()}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  if (!(await databaseExists(client, name))) {
    const draft = scratchName();
    await createDatabase(client, draft);
    try {
      await migrate(siblingUrl(draft));
      await client.query(`alter database ${draft} rename to ${name}`);
    } finally {
      await dropDatabase(client, draft);
    }
  }
  return name;
}

/** Creates a copy of `templateName`, by default an empty, migrated database. Returns `{ name, url, drop }`. */
export async function createScratchDatabase(templateName) {
  const name = scratchName();
  await onServer(async client => createDatabase(client, name, templateName ?? (await ensureTemplate(client))));
  return { name, url: siblingUrl(name), drop: () => onServer(client => dropDatabase(client, name)) };
}
