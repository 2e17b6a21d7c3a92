import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { createTemporaryDirectory } from './temporaryDirectory.js';
import type { TestServer } from './testServer.js';

/** Backup settings with a new key pair and an empty backup directory. */
export async function createBackupSettings({ photoDirectory }: TestServer) {
  const identity = await generateX25519Identity();
  return {
    identity,
    photoDirectory,
    recipient: await identityToRecipient(identity),
    backupDirectory: await createTemporaryDirectory(),
  };
}
