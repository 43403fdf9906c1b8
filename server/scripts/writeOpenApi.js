import { writeFile } from 'node:fs/promises';
import { createDevConfig } from '../dev/devConfig.js';
import { buildApp } from '../src/app.js';
import { closeServices, createServices } from '../src/services.js';

// Routes are registered but never called, so no database connection is opened.
const services = createServices(createDevConfig({ LOG_LEVEL: 'silent' }));
const app = buildApp(services);
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await writeFile(new URL('../openapi.json', import.meta.url), document);
await app.close();
await closeServices(services);
