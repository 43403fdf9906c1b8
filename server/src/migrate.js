import { loadDatabaseConfig } from './config.js';
import { migrateDatabase } from './db/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand('The database could not be migrated', async () => {
  await migrateDatabase(loadDatabaseConfig(process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
