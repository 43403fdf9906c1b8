import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { createServices } from './services.js';
import { startServer } from './startServer.js';

try {
  await startServer(buildApp(createServices(loadConfig(process.env))));
} catch (error) {
  console.error(`The server could not start: ${error.message}`);
  process.exit(1);
}
