import { loadDatabaseConfig } from './config.js';
import { migrateDatabase } from './db/migrateDatabase.js';

await migrateDatabase(loadDatabaseConfig(process.env).DATABASE_URL);
console.log('The database is up to date.');
