import { loadDatabaseConfig } from './config.js';
import { createDatabase } from './db/database.js';
import { createLogger } from './logger.js';
import { replaceEpochs } from './modules/sync/counterQueries.js';
import { runCommand } from './runCommand.js';

await runCommand('The cursors could not be reset', async () => {
  const database = createDatabase(loadDatabaseConfig(process.env), createLogger('warn'));
  const { rowCount } = await replaceEpochs(database);
  await database.$client.end();
  console.log(`The phones of every organization (${rowCount}) will resync in full.`);
});
