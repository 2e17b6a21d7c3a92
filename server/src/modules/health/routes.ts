import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handler({ context }) {
      await context.db.execute(sql`select 1`).catch((error: unknown) => {
        context.logger.error({ err: error }, 'Health check failed');
        throw new ApiError('service_unavailable', 'The database is unreachable');
      });
      return { status: 'ok' as const };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/config',
    operationId: 'getPublicConfig',
    summary: "Read the operator's settings that the app shows",
    access: 'public',
    response: z.object({ supportEmail: z.string() }),
    handler: ({ context }) => ({ supportEmail: context.supportEmail }),
  }),
];
