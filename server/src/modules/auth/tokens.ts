import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time.js';

export const REFRESH_TOKEN_TTL_MS = 180 * DAY_MS;

const TOKEN_KINDS = {
  access: { ttlMs: 15 * MINUTE_MS, errorCode: 'unauthorized' },
  refresh: { ttlMs: REFRESH_TOKEN_TTL_MS, errorCode: 'invalid_refresh_token' },
} as const;
type TokenKind = keyof typeof TOKEN_KINDS;

const claimsSchema = z.object({
  userId: z.string(),
  sessionId: z.string(),
  generation: z.int(),
  shopId: z.string().optional(),
  memberId: z.string().optional(),
  role: z.string().optional(),
  exp: z.number(),
});
export type TokenClaims = z.infer<typeof claimsSchema>;

export function signToken(
  { clock, tokenSecret }: AppContext,
  kind: TokenKind,
  claims: Omit<TokenClaims, 'exp'>,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMilliseconds(clock.now(), TOKEN_KINDS[kind].ttlMs))
    .sign(tokenSecret);
}

export function createTokenError(kind: TokenKind, reason: string): ApiError {
  return new ApiError(TOKEN_KINDS[kind].errorCode, `The ${kind} token ${reason}`);
}

export async function verifyToken(
  { clock, tokenSecret }: AppContext,
  kind: TokenKind,
  token: string,
): Promise<TokenClaims> {
  try {
    const { payload } = await jwtVerify(token, tokenSecret, {
      algorithms: ['HS256'],
      audience: kind,
      currentDate: clock.now(),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) throw createTokenError(kind, 'is invalid or expired');
    throw error;
  }
}
