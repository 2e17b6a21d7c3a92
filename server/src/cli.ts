import { readFile } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { configFields, parseConfig } from './config.js';
import { systemClock, type AppContext } from './context.js';
import { createDatabase } from './db/client.js';
import { members, users } from './db/schema/index.js';
import { runBackup } from './modules/backups/backup.js';
import { restoreBackup } from './modules/backups/restore.js';
import { subscriptionPlanSchema } from './modules/plans/receiptVerifier.js';
import { setPlan } from './modules/plans/service.js';
import { exitWithError } from './process.js';

const USAGE = `Usage: node dist/cli.js <command>

  set-plan <owner email> <single|network|expired>
  generate-backup-key
  backup
  restore <backup directory> <identity file>`;

function createCommandContext(): Pick<AppContext, 'db' | 'databaseUrl' | 'clock'> {
  const { DATABASE_URL } = parseConfig(configFields.pick({ DATABASE_URL: true }), process.env);
  return { db: createDatabase(DATABASE_URL), databaseUrl: DATABASE_URL, clock: systemClock };
}

async function runSetPlan(email: string, planName: string): Promise<string> {
  const { data: plan } = subscriptionPlanSchema.safeParse(planName);
  if (!plan) throw new Error(`plan must be single, network or expired, but is "${planName}"`);
  const context = createCommandContext();
  const [owner] = await context.db
    .select({ shopId: members.shopId, memberId: members.id })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(
        eq(users.email, email.trim().toLowerCase()),
        eq(members.role, 'owner'),
        eq(members.active, true),
      ),
    );
  if (!owner) throw new Error(`No shop has an owner with the email ${email}`);
  const shop = await setPlan(context, owner, plan);
  return `Shop ${JSON.stringify(shop.name)} (${shop.id}) has the plan ${shop.plan}.`;
}

/** Returns a key pair in the file format of age-keygen. */
async function generateBackupKey(): Promise<string> {
  const identity = await generateX25519Identity();
  return `# public key: ${await identityToRecipient(identity)}\n${identity}`;
}

async function runManualBackup(): Promise<string> {
  const config = parseConfig(
    configFields.pick({
      PHOTO_DIRECTORY: true,
      BACKUP_DIRECTORY: true,
      BACKUP_AGE_RECIPIENT: true,
    }),
    process.env,
  );
  return runBackup(createCommandContext(), {
    backupDirectory: config.BACKUP_DIRECTORY,
    photoDirectory: config.PHOTO_DIRECTORY,
    recipient: config.BACKUP_AGE_RECIPIENT,
  });
}

async function runRestore(backupPath: string, identityFile: string): Promise<string> {
  const config = parseConfig(configFields.pick({ PHOTO_DIRECTORY: true }), process.env);
  const identity = /AGE-SECRET-KEY-\S+/.exec(await readFile(identityFile, 'utf8'))?.[0];
  if (!identity) throw new Error(`${identityFile} holds no age private key (AGE-SECRET-KEY-...)`);
  await restoreBackup(createCommandContext(), {
    backupPath,
    identity,
    photoDirectory: config.PHOTO_DIRECTORY,
  });
  return `Restored ${backupPath}.`;
}

const COMMANDS = new Map<string, (...args: string[]) => Promise<string>>([
  ['set-plan', runSetPlan],
  ['generate-backup-key', generateBackupKey],
  ['backup', runManualBackup],
  ['restore', runRestore],
]);

const [commandName = '', ...args] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
// A function's `length` is its parameter count.
if (runCommand?.length !== args.length) exitWithError(new Error(USAGE));
const output = await runCommand(...args).catch(exitWithError);
process.stdout.write(`${output}\n`, () => process.exit(0));
