import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';

const MIGRATOR_OPTIONS = { migrationsFolder: path.join(import.meta.dirname, '../../migrations') };
const UNDEFINED_TABLE_STATE = '42P01';

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(connectionString) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('midrail_migrations'))");
    await migrate(drizzle(client), MIGRATOR_OPTIONS);
    await migrateJobQueue({ connectionString });
  } finally {
    await client.end();
  }
}

async function countAppliedMigrations(database) {
  try {
    return (await database.execute(sql`select from drizzle.__drizzle_migrations`)).rowCount;
  } catch (error) {
    if (error.cause?.code === UNDEFINED_TABLE_STATE) return 0;
    throw error;
  }
}

/** A database that is ahead passes, so that a replica of the last version restarts in an upgrade. */
export async function assertMigrated(database) {
  const migrationCount = readMigrationFiles(MIGRATOR_OPTIONS).length;
  if ((await countAppliedMigrations(database)) >= migrationCount) return;
  throw new Error('The database at DATABASE_URL has pending migrations; run "npm run migrate"');
}
