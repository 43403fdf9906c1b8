const { Client, escapeIdentifier } = require('pg');
const { API_PORT } = require('./addresses');

const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const DATABASE_NAME = `midrail_e2e_${API_PORT}`;

function getDatabaseUrl(databaseName = DATABASE_NAME) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(databaseName, text, values) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  await client.query(text, values).finally(() => client.end());
}

const dropDatabase = () =>
  runQuery('postgres', `DROP DATABASE IF EXISTS ${escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`);

/** Journeys share the demo logins, and together exceed the limit on code requests per address. */
const resetCodeRequestLimits = (email) =>
  runQuery(DATABASE_NAME, "DELETE FROM rate_limit_counters WHERE split_part(key, ':', 2) = $1", [
    email,
  ]);

module.exports = { dropDatabase, getDatabaseUrl, resetCodeRequestLimits };
