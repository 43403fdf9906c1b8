import { Type } from '@sinclair/typebox';
import { checkDatabase } from './healthService.js';

export async function healthRoutes(app) {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      logLevel: 'warn',
      schema: {
        summary: 'Reports whether the database answers',
        response: { 200: Type.Object({ status: Type.String() }) },
      },
    },
    async () => {
      await checkDatabase(app.services);
      return { status: 'ok' };
    },
  );
}
