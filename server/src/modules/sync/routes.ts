import { defineRoute } from '../../http/route.js';
import { pullRows } from './pull.js';
import { pushChanges } from './push.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas/envelopes.js';
import { LIMITS } from './schemas/fields.js';

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushChanges',
    summary: "Apply a device's changes in order, each with its own result",
    access: 'member',
    allowRemovedMember: true,
    body: pushRequestSchema,
    bodyLimitBytes: LIMITS.pushBytes,
    skipInputScan: true,
    response: pushResponseSchema,
    handler: async ({ context, caller, body }) => ({
      results: await pushChanges(context, caller, body),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRows',
    summary: 'Read the next page of rows that changed after a cursor',
    access: 'member',
    query: pullQuerySchema,
    response: pullResponseSchema,
    handler: ({ context, caller, query }) => pullRows(context, caller, query),
  }),
];
