import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { limitInviteAttempts } from '../auth/rateLimits.js';
import { field } from '../sync/schemas/fields.js';
import { memberSchema } from '../sync/schemas/shops.js';
import {
  acceptInvite,
  createInvite,
  inviteCodeSchema,
  inviteSchema,
  listInvites,
  revokeInvite,
} from './invites.js';
import { changeRole, listTeam, removeMember, teamMemberSchema } from './members.js';
import { shopSessionSchema } from './membership.js';

const idParamsSchema = z.object({ id: field.id });

export const teamRoutes = [
  defineRoute({
    method: 'post',
    path: '/invites',
    operationId: 'createInvite',
    summary: 'Create a single-use invite code, valid for 7 days',
    access: 'owner',
    status: 201,
    response: inviteSchema,
    handler: ({ context, caller }) => createInvite(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/invites',
    operationId: 'listInvites',
    summary: 'List the invites that can still be accepted',
    access: 'owner',
    response: z.object({ invites: z.array(inviteSchema) }),
    handler: async ({ context, caller }) => ({ invites: await listInvites(context, caller) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/:id',
    operationId: 'revokeInvite',
    summary: 'Revoke an invite',
    access: 'owner',
    params: idParamsSchema,
    handler: ({ context, caller, params }) => revokeInvite(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    operationId: 'acceptInvite',
    summary: 'Join a shop as staff',
    access: 'user',
    middleware: limitInviteAttempts,
    body: z.object({ code: inviteCodeSchema }),
    response: shopSessionSchema,
    handler: ({ context, caller, body }) => acceptInvite(context, caller, body.code),
  }),
  defineRoute({
    method: 'get',
    path: '/members',
    operationId: 'listMembers',
    summary: 'List the active members with their email and last sync',
    access: 'owner',
    response: z.object({ members: z.array(teamMemberSchema) }),
    handler: async ({ context, caller }) => ({ members: await listTeam(context, caller) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    operationId: 'changeRole',
    summary: "Change a member's role",
    access: 'owner',
    params: idParamsSchema,
    body: z.object({ role: memberSchema.shape.role }),
    handler: ({ context: { db }, caller: { shopId }, params, body }) =>
      db.transaction((tx) => changeRole(tx, { shopId, memberId: params.id }, body.role)),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/:id',
    operationId: 'removeMember',
    summary: 'Remove a member from the shop',
    access: 'owner',
    params: idParamsSchema,
    handler: ({ context: { db, clock }, caller: { shopId }, params }) =>
      db.transaction((tx) => removeMember(tx, { shopId, memberId: params.id }, clock.now())),
  }),
];
