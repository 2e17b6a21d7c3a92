import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import type { AppContext } from '../src/context.js';
import { createDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger, serializeError } from '../src/logger.js';
import { createAppleKeySet } from '../src/modules/auth/appleSignIn.js';
import { createFilePhotoStorage } from '../src/modules/photos/storage.js';
import { exitWithError, onShutdownSignal } from '../src/process.js';
import { routes } from '../src/routes.js';
import { startServer } from '../src/server.js';
import { AdjustableClock } from './AdjustableClock.js';
import { createDatabaseIfMissing, getDatabaseName, getDevDatabaseUrl } from './database.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { createFileMailer } from './fileMailer.js';
import { createDevRoutes } from './routes.js';

const DEFAULT_PORT = 3000;

async function prepareDatabase(): Promise<string> {
  try {
    const databaseUrl = getDevDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
  } catch (error) {
    const { message, code } = serializeError(error);
    throw new Error(
      `Cannot reach PostgreSQL (${message || String(code)}): start it, or set DATABASE_URL to its address.`,
    );
  }
}

async function main(): Promise<void> {
  const databaseUrl = await prepareDatabase();
  const dataDirectory =
    process.env.DATA_DIRECTORY ?? join(tmpdir(), 'relot', getDatabaseName(databaseUrl));
  const photoDirectory = join(dataDirectory, 'photos');
  await mkdir(photoDirectory, { recursive: true });

  const clock = new AdjustableClock();
  const context: AppContext = {
    db: createDatabase(databaseUrl),
    databaseUrl,
    clock,
    logger: createLogger('warn'),
    mailer: createFileMailer(join(dataDirectory, 'mail')),
    photoStorage: createFilePhotoStorage(photoDirectory),
    receiptVerifier: fakeReceiptVerifier,
    appleKeySet: createAppleKeySet(),
    appleClientId: process.env.APPLE_CLIENT_ID ?? 'app.relot',
    tokenSecret: Buffer.from('relot-development-token-secret-not-for-production'),
    supportEmail: 'support@relot.example',
    rateLimitFactor: 1000,
    requireHttps: false,
    trustedProxies: [],
  };
  await migrateDatabase(context.db);

  const devRoutes = createDevRoutes(clock, {
    backupDirectory: join(dataDirectory, 'backups'),
    photoDirectory,
    recipient: await identityToRecipient(await generateX25519Identity()),
  });
  // The browser preview is served from another origin. Phones need no CORS.
  const app = express().use(cors({ maxAge: 7200 }), createApp(context, [...routes, ...devRoutes]));
  const server = await startServer(context, {
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    app,
  });

  onShutdownSignal(async () => {
    await server.close();
    await context.db.$client.end();
  });
  console.log(`Relot server listening on http://localhost:${server.port}`);
}

await main().catch(exitWithError);
