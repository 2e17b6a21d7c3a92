import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';
import type { Database } from './db/client.js';
import type { Mailer } from './mail/mailer.js';
import type { PhotoStorage } from './modules/photos/storage.js';
import type { ReceiptVerifier } from './modules/plans/receiptVerifier.js';

interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Everything that an entry point or a test hands to the application. */
export interface AppContext {
  db: Database;
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  receiptVerifier: ReceiptVerifier;
  appleKeySet: JWTVerifyGetKey;
  /** The iOS bundle identifier, which is the audience of Apple's identity tokens. */
  appleClientId: string;
  tokenSecret: Uint8Array;
  supportEmail: string;
  /** Multiplies every rate limit. */
  rateLimitFactor: number;
  requireHttps: boolean;
  /** Addresses or subnets of the reverse proxies whose X-Forwarded-* headers are trusted. */
  trustedProxies: string[];
}
