import { sql } from 'drizzle-orm';
import { ApiError } from '../../../../domain/errors.js';

export async function checkDatabase({ database, logger }) {
  try {
    await database.execute(sql`select 1`);
  } catch (err) {
    logger.warn({ err }, 'Health check failed');
    throw new ApiError('database_unavailable', 'The database did not answer');
  }
}
