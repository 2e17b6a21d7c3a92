import { defineRoute } from '../../http/route.js';
import { createdShopSchema, createShop, newShopSchema } from './service.js';

export const shopRoutes = [
  defineRoute({
    method: 'post',
    path: '/shops',
    operationId: 'createShop',
    summary: 'Create a shop with its first location, and start its trial',
    access: 'user',
    body: newShopSchema,
    status: 201,
    response: createdShopSchema,
    handler: ({ context, caller, body }) => createShop(context, caller, body),
  }),
];
