import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../server/src/platform/settings.js';

// Debian and its relatives trust the current user on their socket, and ask for a password over TCP.
const SOCKET_FOLDER = '/var/run/postgresql';

export function localDatabaseUrl() {
  const local = `postgres://${encodeURIComponent(userInfo().username)}@localhost/pinnie`;
  return (
    process.env.DATABASE_URL ||
    (existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `${local}?host=${SOCKET_FOLDER}` : local)
  );
}

export const databaseName = url => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export const siblingUrl = name => Object.assign(new URL(localDatabaseUrl()), { pathname: `/${name}` }).href;

/** Runs `work(client)` on the server's maintenance database. */
export async function onServer(work) {
  let client;
  try {
    client = new pg.Client({ connectionString: siblingUrl('postgres'), connectionTimeoutMillis: 20_000 });
    await client.connect();
  } catch (error) {
    throw new SetupError(
      `PostgreSQL cannot be used (${error.message || error.code}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/pinnie`,
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export const databaseExists = async (client, name) =>
  (await client.query('select from pg_database where datname = $1', [name])).rowCount > 0;

export const createDatabase = (client, name, template = 'template1') =>
  client
    .query(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`)
    .catch(error => {
      throw new SetupError(
        `The database ${name} cannot be created (${error.message}): set DATABASE_URL to a user with CREATEDB`,
      );
    });

export const dropDatabase = (client, name) =>
  client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
