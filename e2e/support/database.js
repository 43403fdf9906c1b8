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

async function runQuery(databaseName, sql, values) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  await client.query(sql, values).finally(() => client.end());
}

const dropDatabase = () =>
  runQuery('postgres', `DROP DATABASE IF EXISTS ${escapeIdentifier(DATABASE_NAME)} WITH (FORCE)`);

/** Dates an organization and its closed records to `instant`, which the API cannot. */
const backdateClosedRecords = (organizationId, instant) =>
  runQuery(
    DATABASE_NAME,
    `UPDATE change_feed
     SET updated_at = $2::text::timestamptz,
         record = (record::jsonb || jsonb_build_object('createdAt', $2::text, 'updatedAt', $2::text))::text
     WHERE org_id = $1 AND (is_closed OR entity = 'organization')`,
    [organizationId, instant],
  );

module.exports = { backdateClosedRecords, dropDatabase, getDatabaseUrl };
