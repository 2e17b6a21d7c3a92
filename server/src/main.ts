import { mkdir, readFile } from 'node:fs/promises';
import { parseConfig, serverConfigSchema } from './config.js';
import { systemClock, type AppContext } from './context.js';
import { createDatabase } from './db/client.js';
import { migrateDatabase } from './db/migrate.js';
import { startJobs } from './jobs.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createAppleKeySet } from './modules/auth/appleSignIn.js';
import { createFilePhotoStorage } from './modules/photos/storage.js';
import { rejectingReceiptVerifier } from './modules/plans/receiptVerifier.js';
import { exitWithError, onShutdownSignal } from './process.js';
import { startServer } from './server.js';

async function main(): Promise<void> {
  const config = parseConfig(serverConfigSchema, process.env);
  const tls =
    config.TLS_CERT_FILE && config.TLS_KEY_FILE
      ? { cert: await readFile(config.TLS_CERT_FILE), key: await readFile(config.TLS_KEY_FILE) }
      : undefined;
  await mkdir(config.PHOTO_DIRECTORY, { recursive: true });

  const context: AppContext = {
    db: createDatabase(config.DATABASE_URL),
    databaseUrl: config.DATABASE_URL,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    photoStorage: createFilePhotoStorage(config.PHOTO_DIRECTORY),
    receiptVerifier: rejectingReceiptVerifier,
    appleKeySet: createAppleKeySet(),
    appleClientId: config.APPLE_CLIENT_ID,
    tokenSecret: Buffer.from(config.TOKEN_SECRET),
    supportEmail: config.SUPPORT_EMAIL,
    rateLimitFactor: 1,
    requireHttps: true,
    trustedProxies: config.TRUSTED_PROXIES,
  };
  await migrateDatabase(context.db);

  const server = await startServer(context, { port: config.PORT, tls });
  const jobs = await startJobs(context, {
    backupDirectory: config.BACKUP_DIRECTORY,
    photoDirectory: config.PHOTO_DIRECTORY,
    recipient: config.BACKUP_AGE_RECIPIENT,
  });

  onShutdownSignal(async () => {
    context.logger.info('Shutting down');
    await Promise.all([server.close(), jobs.stop()]);
    await context.db.$client.end();
  });
  context.logger.info({ port: server.port }, 'Listening');
}

await main().catch(exitWithError);
