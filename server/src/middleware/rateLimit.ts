import { createHmac } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import type { AppContext } from '../context.js';
import { rateLimits } from '../db/schema/index.js';
import { ApiError } from '../errors.js';
import { addMilliseconds } from '../time.js';

interface RateLimitRule {
  name: string;
  limit: number;
  windowMs: number;
  countFailuresOnly?: boolean;
  getKey: (request: Request, response: Response) => string;
}

export function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Counts in PostgreSQL, so that a limit holds across server processes. */
function createDatabaseStore({ db, clock, tokenSecret }: AppContext, rule: RateLimitRule): Store {
  // Keys hold email and IP addresses, which are not stored in the clear.
  const hashKey = (key: string): string =>
    createHmac('sha256', tokenSecret).update(`${rule.name}:${key}`).digest('base64url');

  return {
    prefix: rule.name,
    async increment(key) {
      const resetAt = addMilliseconds(clock.now(), rule.windowMs);
      const hasExpired = sql`${rateLimits.resetAt} <= ${clock.now()}`;
      const [row] = await db
        .insert(rateLimits)
        .values({ keyHash: hashKey(key), hitCount: 1, resetAt })
        .onConflictDoUpdate({
          target: rateLimits.keyHash,
          set: {
            hitCount: sql`case when ${hasExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
            resetAt: sql`case when ${hasExpired} then ${resetAt} else ${rateLimits.resetAt} end`,
          },
        })
        .returning();
      return { totalHits: row!.hitCount, resetTime: row!.resetAt };
    },
    async decrement(key) {
      await db
        .update(rateLimits)
        .set({ hitCount: sql`greatest(${rateLimits.hitCount} - 1, 0)` })
        .where(eq(rateLimits.keyHash, hashKey(key)));
    },
    async resetKey(key) {
      await db.delete(rateLimits).where(eq(rateLimits.keyHash, hashKey(key)));
    },
  };
}

/** Builds a route's `middleware` from rate limit rules, which apply in order. */
export function limitRate(...rules: RateLimitRule[]): (context: AppContext) => RequestHandler[] {
  return (context) =>
    rules.map((rule) =>
      rateLimit({
        limit: rule.limit * context.rateLimitFactor,
        windowMs: rule.windowMs,
        skipSuccessfulRequests: rule.countFailuresOnly ?? false,
        keyGenerator: rule.getKey,
        store: createDatabaseStore(context, rule),
        logger: {
          error: (err, message) => context.logger.error({ err }, message),
          warn: (err, message) => context.logger.warn({ err }, message),
        },
        standardHeaders: true,
        legacyHeaders: false,
        handler: (_request, _response, next) =>
          next(new ApiError('rate_limited', `The ${rule.name} rate limit is exceeded`)),
      }),
    );
}
