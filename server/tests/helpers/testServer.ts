import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLocalJWKSet } from 'jose';
import supertest from 'supertest';
import { afterEach, beforeAll, inject } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import type { AppContext } from '../../src/context.js';
import { createDatabase } from '../../src/db/client.js';
import { createLogger } from '../../src/logger.js';
import type { MailMessage } from '../../src/mail/mailer.js';
import { createFilePhotoStorage } from '../../src/modules/photos/storage.js';
import { startServer, type RunningServer } from '../../src/server.js';
import { createTestDatabase, dropTestDatabase } from './databases.js';

/** Follows real time, plus an offset. */
class FakeClock {
  offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  advance(durationMs: number) {
    this.offsetMs += durationMs;
  }
}

export class TestServer {
  readonly clock = new FakeClock();
  readonly sentMail: MailMessage[] = [];
  context!: AppContext;
  photoDirectory!: string;
  private runningServer!: RunningServer;

  get db() {
    return this.context.db;
  }

  get url() {
    return `http://127.0.0.1:${this.runningServer.port}`;
  }

  /** A supertest agent that sends `accessToken` as the Bearer token. */
  createClient(accessToken?: string) {
    const agent = supertest.agent(this.url);
    return accessToken ? agent.auth(accessToken, { type: 'bearer' }) : agent;
  }

  async start(databaseUrl: string, overrides: Partial<AppContext> = {}) {
    this.photoDirectory = await mkdtemp(join(tmpdir(), 'relot-test-photos-'));
    this.context = {
      db: createDatabase(databaseUrl),
      databaseUrl,
      clock: this.clock,
      logger: createLogger('error'),
      mailer: { sendMail: (message) => Promise.resolve(void this.sentMail.push(message)) },
      photoStorage: createFilePhotoStorage(this.photoDirectory),
      receiptVerifier: fakeReceiptVerifier,
      appleKeySet: createLocalJWKSet({ keys: [] }),
      appleClientId: 'app.relot.test',
      tokenSecret: randomBytes(32),
      supportEmail: 'support@example.com',
      rateLimitFactor: 1000,
      requireHttps: false,
      trustedProxies: [],
      ...overrides,
    };
    this.runningServer = await startServer(this.context, { port: 0, host: '127.0.0.1' });
  }

  async stop() {
    await this.runningServer.close();
    await this.db.$client.end();
    await rm(this.photoDirectory, { recursive: true, force: true });
  }
}

/** Runs a server on its own database for the enclosing file or suite. Resets the clock per test. */
export function setUpTestServer(overrides: Partial<AppContext> = {}) {
  const server = new TestServer();
  beforeAll(async () => {
    const databaseUrl = await createTestDatabase(inject('templateDatabaseUrl'));
    await server.start(databaseUrl, overrides);
    return async () => {
      await server.stop();
      await dropTestDatabase(databaseUrl);
    };
  });
  afterEach(() => {
    server.clock.offsetMs = 0;
    server.sentMail.length = 0;
  });
  return server;
}
