import { subtle, type webcrypto } from 'node:crypto';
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

/** Given the secret's bytes, jose would import the key again for every request. */
const verificationKeys = new WeakMap<Uint8Array, Promise<webcrypto.CryptoKey>>();

function getVerificationKey(secret: Uint8Array): Promise<webcrypto.CryptoKey> {
  const key =
    verificationKeys.get(secret) ??
    subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, ['verify']);
  verificationKeys.set(secret, key);
  return key;
}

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
    const { payload } = await jwtVerify(token, await getVerificationKey(tokenSecret), {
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
