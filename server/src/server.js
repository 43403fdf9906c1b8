import { prepareMediaDirectory } from './adapters/mediaDirectory.js';
import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { assertMigrated } from './db/migrateDatabase.js';
import { getHazardAssessor } from './risk-model/index.js';
import { runCommand } from './runCommand.js';
import { createServices } from './services.js';
import { startServer } from './startServer.js';

await runCommand('The server could not start', async () => {
  const config = loadConfig(process.env);
  const services = createServices(config);
  await prepareMediaDirectory(config.MEDIA_DIRECTORY);
  await assertMigrated(services.database);
  // Loading now keeps the delay out of the first assessment.
  getHazardAssessor();
  await startServer(buildApp(services));
});
