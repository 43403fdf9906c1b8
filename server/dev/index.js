import { buildApp } from '../src/app.js';
import { migrateDatabase } from '../src/db/migrateDatabase.js';
import { startServer } from '../src/startServer.js';
import { createDatabaseIfMissing } from './databaseAdministration.js';
import { DEMO_LOGINS } from './demo/organization.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { createDevConfig } from './devConfig.js';
import { createDevServices } from './devServices.js';
import { previewCors } from './previewCors.js';

const config = createDevConfig(process.env);

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const { host } = new URL(config.DATABASE_URL);
  console.error(
    `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL to your server.`,
  );
  process.exit(1);
}
await migrateDatabase(config.DATABASE_URL);

const services = createDevServices(config, { aiStubMode: process.env.AI_STUB_MODE });
await seedDemoData(services);

const address = await startServer(buildApp(services, [previewCors]));

console.log(`Midrail API: ${address}\nTest logins (any six digits work as the code):`);
for (const { email, description } of DEMO_LOGINS) {
  console.log(`  ${email.padEnd(26)}${description}`);
}
