import { buildApp } from '../src/app.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { runCommand } from '../src/runCommand.js';
import { startServer } from '../src/startServer.js';
import { createDatabaseIfMissing } from './databaseAdministration.js';
import { DEMO_LOGINS } from './demo/organization.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { createDevConfig } from './devConfig.js';
import { createDevServices } from './devServices.js';
import { previewCors } from './previewCors.js';

async function createDevDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch ({ message, code }) {
    const { host } = new URL(databaseUrl);
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL to your server.`,
    );
  }
}

await runCommand('The development server could not start', async () => {
  const config = createDevConfig(process.env);
  await createDevDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const services = createDevServices(config, { aiStubMode: process.env.AI_STUB_MODE });
  await seedDemoData(services);
  const address = await startServer(buildApp(services, [previewCors]));

  console.log(`Midrail API: ${address}\nTest logins (any six digits work as the code):`);
  for (const { email, description } of DEMO_LOGINS) {
    console.log(`  ${email.padEnd(26)}${description}`);
  }
});
