import { fillPlaceholders } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';

const DRIZZLE_OPTIONS = { casing: 'snake_case' };
const CONNECTION_TIMEOUT_MS = 10_000;
// A replica that freezes or is cut off would otherwise keep an organization's write lock for hours.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const dialect = new PgDialect(DRIZZLE_OPTIONS);

export function createDatabase(config, logger) {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Queries that are started together share a round trip, and still run in order.
    pipeline: true,
    // On large tables PostgreSQL would spend 500 ms compiling index scans that take 2 ms.
    // In some time zones an old timestamp has an offset with seconds, which Date cannot parse.
    options: '-c jit=off -c timezone=UTC',
  });
  // Without both listeners, a database restart would end the process. The pool reconnects.
  const logError = (err) => logger.warn({ err }, 'A database connection was lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Runs `work` in a transaction, passing a Drizzle database on which prepared statements work.
 * Drizzle's own `transaction` never returns a connection to the pool if `begin` fails on it.
 */
export async function runTransaction(database, work) {
  const client = await database.$client.connect();
  let isBroken = false;
  try {
    await client.query('begin');
    const result = await work(drizzle(client, DRIZZLE_OPTIONS));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    // The pool discards a connection that is released with `true`.
    client.release(isBroken);
  }
}

/**
 * Compiles `query` once and returns `(database, placeholderValues) => rows`. Drizzle's own
 * `prepare` binds a statement to one connection pool, so it cannot run inside a transaction.
 */
export function prepareStatement(name, query) {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (database, placeholderValues) => {
    const values = fillPlaceholders(params, placeholderValues);
    const { rows } = await database.$client.query({ name, text, values });
    return rows;
  };
}
