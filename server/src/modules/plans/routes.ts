import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { shopSchema } from '../sync/schemas/shops.js';
import { toWireShop } from '../sync/wireRows.js';
import { purchaseSchema } from './receiptVerifier.js';
import { verifySubscription } from './service.js';

export const planRoutes = [
  defineRoute({
    method: 'post',
    path: '/subscription/verify',
    operationId: 'verifySubscription',
    summary: "Verify a store receipt and set the shop's plan",
    access: 'owner',
    body: purchaseSchema,
    response: z.object({ shop: shopSchema }),
    handler: async ({ context, caller, body }) => ({
      shop: toWireShop(await verifySubscription(context, caller, body), caller.role),
    }),
  }),
];
