import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { getRequestLanguage } from '../../mail/languages.js';
import { shopSchema } from '../sync/schemas/shops.js';
import { toWireShop } from '../sync/wireRows.js';
import { cancelShopDeletion, deleteAccount, scheduleShopDeletion } from './service.js';

export const deletionRoutes = [
  defineRoute({
    method: 'post',
    path: '/shop/deletion',
    operationId: 'scheduleShopDeletion',
    summary: 'Schedule the deletion of the shop in 30 days',
    access: 'owner',
    response: z.object({ shop: shopSchema }),
    async handler({ context, caller, request }) {
      const shop = await scheduleShopDeletion(context, caller, getRequestLanguage(request));
      return { shop: toWireShop(shop, caller.role) };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/shop/deletion',
    operationId: 'cancelShopDeletion',
    summary: 'Cancel the scheduled deletion',
    access: 'owner',
    response: z.object({ shop: shopSchema }),
    async handler({ context, caller, request }) {
      const shop = await cancelShopDeletion(context, caller, getRequestLanguage(request));
      return { shop: toWireShop(shop, caller.role) };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: "Delete the caller's account; a shop's only owner cannot",
    access: 'user',
    allowRemovedMember: true,
    handler: ({ context, caller }) => deleteAccount(context, caller),
  }),
];
