import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { field } from '../sync/schemas/fields.js';
import {
  deviceRegistrationSchema,
  listSignedInDevices,
  registerDevice,
  signedInDeviceSchema,
  signOutDevice,
} from './service.js';

export const deviceRoutes = [
  defineRoute({
    method: 'post',
    path: '/devices',
    operationId: 'registerDevice',
    summary: "Get the device's register code and link it to this session; idempotent",
    access: 'member',
    body: deviceRegistrationSchema,
    response: z.object({ id: field.id, registerCode: z.string() }),
    handler: ({ context, caller, body }) => registerDevice(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/devices',
    operationId: 'listDevices',
    summary: 'List the signed-in devices with their last sync',
    access: 'owner',
    response: z.object({ devices: z.array(signedInDeviceSchema) }),
    handler: async ({ context, caller }) => ({
      devices: await listSignedInDevices(context, caller),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/sessions/:id',
    operationId: 'signOutDevice',
    summary: 'Sign a device out, by the sessionId in the device list',
    access: 'owner',
    params: z.object({ id: field.id }),
    handler: ({ context, caller, params }) => signOutDevice(context, caller, params.id),
  }),
];
