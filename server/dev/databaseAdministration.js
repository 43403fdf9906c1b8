import pg from 'pg';

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export const getDatabaseName = (databaseUrl) =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

async function executeStatement(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function administerDatabase(databaseUrl, createStatement) {
  const statement = createStatement(pg.escapeIdentifier(getDatabaseName(databaseUrl)));
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

const UNKNOWN_DATABASE_STATE = '3D000';

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_STATE) throw error;
    await administerDatabase(databaseUrl, (name) => `create database ${name}`);
  }
}

export const dropDatabase = (databaseUrl) =>
  administerDatabase(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
