import type { Request, Response } from 'express';
import { z } from 'zod';
import type { UserCaller } from '../../middleware/authenticate.js';
import { getAddressKey, limitRate } from '../../middleware/rateLimit.js';
import { HOUR_MS, MINUTE_MS } from '../../time.js';
import { emailSchema } from './schemas.js';

// A shop's staff share one IP address. The tight limits are therefore per account, and the limits
// per address are wide enough for a whole team.

const emailBodySchema = z.object({ email: emailSchema });

function getEmailKey(request: Request): string {
  return emailBodySchema.safeParse(request.body).data?.email ?? getAddressKey(request);
}

function getEmailAndAddressKey(request: Request): string {
  return `${getEmailKey(request)} ${getAddressKey(request)}`;
}

function getUserKey(_request: Request, response: Response): string {
  return (response.locals.caller as UserCaller).userId;
}

const FAILURES = { windowMs: 15 * MINUTE_MS, countFailuresOnly: true };

export const limitLogins = limitRate(
  { ...FAILURES, name: 'login-per-account-and-address', limit: 10, getKey: getEmailAndAddressKey },
  { ...FAILURES, name: 'login-per-address', limit: 200, getKey: getAddressKey },
  { ...FAILURES, name: 'login-per-account', limit: 50, getKey: getEmailKey },
);

export const limitAppleSignIns = limitRate({
  ...FAILURES,
  name: 'apple-per-address',
  limit: 200,
  getKey: getAddressKey,
});

export const limitSignUps = limitRate({
  name: 'signup-per-address',
  limit: 50,
  windowMs: HOUR_MS,
  getKey: getAddressKey,
});

export const limitResetRequests = limitRate(
  { name: 'reset-request-per-account', limit: 5, windowMs: HOUR_MS, getKey: getEmailKey },
  { name: 'reset-request-per-address', limit: 50, windowMs: HOUR_MS, getKey: getAddressKey },
);

export const limitResetAttempts = limitRate({
  ...FAILURES,
  name: 'reset-per-address',
  limit: 100,
  getKey: getAddressKey,
});

export const limitPasswordChanges = limitRate({
  ...FAILURES,
  name: 'password-change-per-account',
  limit: 10,
  getKey: getUserKey,
});

export const limitInviteAttempts = limitRate(
  { ...FAILURES, name: 'invite-per-account', limit: 10, getKey: getUserKey },
  { ...FAILURES, name: 'invite-per-address', limit: 100, getKey: getAddressKey },
);
