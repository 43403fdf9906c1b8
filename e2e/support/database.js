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

async function dropDatabase() {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client
    .query(`DROP DATABASE IF EXISTS ${escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`)
    .finally(() => client.end());
}

module.exports = { dropDatabase, getDatabaseUrl };
