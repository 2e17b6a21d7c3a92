import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { getRequestLanguage } from '../../mail/languages.js';
import { field } from '../sync/schemas/fields.js';
import { signInWithApple } from './appleSignIn.js';
import {
  changePassword,
  logIn,
  RESET_CODE_LENGTH,
  resetPassword,
  sendResetCode,
  signUp,
} from './passwordAccounts.js';
import {
  limitAppleSignIns,
  limitLogins,
  limitPasswordChanges,
  limitResetAttempts,
  limitResetRequests,
  limitSignUps,
} from './rateLimits.js';
import { authSessionSchema, emailSchema, newPasswordSchema, passwordSchema } from './schemas.js';
import { endSession, refreshSession } from './sessions.js';

const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(RESET_CODE_LENGTH);

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create an account',
    access: 'public',
    middleware: limitSignUps,
    body: z.object({ email: emailSchema, password: newPasswordSchema, displayName: field.name }),
    status: 201,
    response: authSessionSchema,
    handler: ({ context, body, request }) => signUp(context, body, getRequestLanguage(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Sign in with email and password',
    access: 'public',
    middleware: limitLogins,
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: authSessionSchema,
    handler: ({ context, body, request }) => logIn(context, body, getRequestLanguage(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    operationId: 'signInWithApple',
    summary: 'Sign in, or create an account, with an Apple identity token',
    access: 'public',
    middleware: limitAppleSignIns,
    body: z.object({
      identityToken: z.string(),
      nonce: z.string().min(1).describe("The token's nonce claim is this value's SHA-256 in hex."),
      displayName: z.string().trim().max(200).nullish(),
    }),
    response: authSessionSchema,
    handler: ({ context, body, request }) =>
      signInWithApple(context, body, getRequestLanguage(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenBodySchema,
    response: authSessionSchema,
    handler: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: "End the refresh token's session",
    access: 'public',
    body: refreshTokenBodySchema,
    handler: ({ context, body }) => endSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password/forgot',
    operationId: 'sendResetCode',
    summary: 'Email a one-time code, if the address has an account',
    access: 'public',
    middleware: limitResetRequests,
    body: z.object({ email: emailSchema }),
    handler: ({ context, body, request }) =>
      sendResetCode(context, body.email, getRequestLanguage(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password/reset',
    operationId: 'resetPassword',
    summary: 'Set a password with an emailed code, end all sessions and sign in',
    access: 'public',
    middleware: limitResetAttempts,
    body: z.object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema }),
    response: authSessionSchema,
    handler: ({ context, body, request }) =>
      resetPassword(context, body, getRequestLanguage(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password/change',
    operationId: 'changePassword',
    summary: "Change the password and end the user's other sessions",
    access: 'user',
    middleware: limitPasswordChanges,
    body: z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }),
    handler: ({ context, caller, body }) => changePassword(context, caller, body),
  }),
];
