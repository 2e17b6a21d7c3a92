import { defineRoute } from '../../http/route.js';
import {
  replaceReservations,
  reservationRequestSchema,
  reservationResponseSchema,
} from './service.js';

export const reservationRoutes = [
  defineRoute({
    method: 'put',
    path: '/reservations',
    operationId: 'replaceReservations',
    summary: "Reserve the items in a device's cart for 15 minutes, and release its others",
    access: 'member',
    body: reservationRequestSchema,
    response: reservationResponseSchema,
    handler: ({ context, caller, body }) => replaceReservations(context, caller, body),
  }),
];
