import { z } from 'zod';
import { memberSchema } from '../sync/schemas/shops.js';

const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);
export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const authSessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: z
      .object({
        id: z.uuid(),
        email: z.string().nullable(),
        displayName: z.string(),
        hasPassword: z.boolean(),
      })
      .meta({ id: 'User' }),
    member: z.union([memberSchema, z.null()]),
  })
  .meta({ id: 'AuthSession' });
export type AuthSession = z.infer<typeof authSessionSchema>;
