import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import postgres from 'postgres';

import { SERVER_DIRECTORY } from './paths';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost:5432/corridor';
const DATABASE_NAME = new URL(DATABASE_URL).pathname.slice(1);
const ALEMBIC_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/alembic');

function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function connectToCluster(): Promise<postgres.Sql> {
  const sql = postgres(getDatabaseUrl('postgres'), { max: 1, onnotice: () => {} });
  await sql`SELECT 1`.catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(DATABASE_URL);
    const cause = error.message || error.code;
    throw new Error(`Cannot use PostgreSQL at ${host} (${cause}). Start it or set DATABASE_URL.`);
  });
  return sql;
}

function migrateDatabase(databaseUrl: string): void {
  if (!existsSync(ALEMBIC_PATH)) {
    throw new Error(
      "The server's Python packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
    );
  }
  execFileSync(ALEMBIC_PATH, ['upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  });
}

/** Creates the database at DATABASE_URL if it is missing, migrates it and returns its URL. */
export async function prepareDatabase(): Promise<string> {
  const sql = await connectToCluster();
  const rows = await sql`SELECT 1 FROM pg_database WHERE datname = ${DATABASE_NAME}`;
  if (rows.length === 0) await sql`CREATE DATABASE ${sql(DATABASE_NAME)}`;
  await sql.end();

  migrateDatabase(DATABASE_URL);
  return DATABASE_URL;
}

/**
 * Recreates and migrates the database `<name in DATABASE_URL>_<suffix>`, and returns its URL.
 * The server caches prices in its database, so the fake upstream's prices go into this one: they
 * never mix with real prices, and never outlive the run that produced them.
 */
export async function prepareDisposableDatabase(suffix: 'demo' | 'e2e'): Promise<string> {
  const name = `${DATABASE_NAME}_${suffix}`;
  const sql = await connectToCluster();
  await sql`DROP DATABASE IF EXISTS ${sql(name)}`;
  await sql`CREATE DATABASE ${sql(name)}`;
  await sql.end();

  const databaseUrl = getDatabaseUrl(name);
  migrateDatabase(databaseUrl);
  return databaseUrl;
}
