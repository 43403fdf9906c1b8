import { buildApp } from './app.js';
import { loadConfig } from './config.js';
import { getHazardAssessor } from './risk-model/index.js';
import { createServices } from './services.js';
import { startServer } from './startServer.js';

try {
  const config = loadConfig(process.env);
  // Loading now keeps the delay out of the first assessment.
  getHazardAssessor();
  await startServer(buildApp(createServices(config)));
} catch (error) {
  console.error(`The server could not start: ${error.message}`);
  process.exit(1);
}
