import closeWithGrace from 'close-with-grace';
import { startJobRunner } from './jobs/jobRunner.js';
import { closeServices } from './services.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_MS = 100;

/** Node closes idle connections only once, and would wait for one that was busy at that moment. */
async function closeApp(app) {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  await app.close();
  clearInterval(timer);
}

/** Starts the job runner and the listener, and lets both finish their work on SIGINT or SIGTERM. */
export async function startServer(app) {
  const { services } = app;
  const address = await app.listen({ host: services.config.HOST, port: services.config.PORT });
  const jobRunner = startJobRunner(services);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: services.logger }, async ({ err }) => {
    if (err) services.logger.error({ err }, 'Shutting down after an uncaught error');
    await Promise.all([closeApp(app), jobRunner.stop()]);
    await closeServices(services);
  });
  return address;
}
