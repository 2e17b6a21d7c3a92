import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { getDatabaseName, runMaintenanceQuery } from '../dev/database.js';
import packageJson from '../package.json' with { type: 'json' };
import { createEmail, PASSWORD, SHOP_INPUT } from './helpers/accounts.js';
import { stopProcess, waitForOutput } from './helpers/childProcess.js';
import { createTestDatabase, dropTestDatabase } from './helpers/databases.js';
import { getOutcome } from './helpers/problems.js';
import { buildSoldItemChanges } from './helpers/shopData.js';

const runFile = promisify(execFile);
const WAIT_OPTIONS = { timeout: 40_000, interval: 200 };

const releaseDirectory = await mkdtemp(join(tmpdir(), 'relot-test-release-'));
const environment: NodeJS.ProcessEnv = {
  ...process.env,
  PORT: '0',
  DATABASE_URL: await createTestDatabase(),
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  PHOTO_DIRECTORY: join(releaseDirectory, 'photos'),
  BACKUP_DIRECTORY: join(releaseDirectory, 'backups'),
  SMTP_URL: 'smtps://mail.invalid',
  MAIL_FROM: 'relot@example.com',
  SUPPORT_EMAIL: 'support@example.com',
  APPLE_CLIENT_ID: 'app.relot',
  TLS_CERT_FILE: 'cert.pem',
  TLS_KEY_FILE: 'key.pem',
};

let serverProcess: ChildProcessWithoutNullStreams;
let port: string;
let certificate: string;

/** Lays out what an operator deploys: no source, no dev/ and no devDependencies. */
async function buildRelease() {
  const tscArgs = [
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    join(releaseDirectory, 'dist'),
  ];
  await runFile(process.execPath, ['node_modules/typescript/bin/tsc', ...tscArgs]);
  for (const name of ['package.json', 'migrations']) {
    await cp(name, join(releaseDirectory, name), { recursive: true });
  }
  for (const name of Object.keys(packageJson.dependencies)) {
    const linkPath = join(releaseDirectory, 'node_modules', name);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(resolve('node_modules', name), linkPath);
  }
}

async function createCertificate() {
  const args = `req -x509 -newkey rsa:2048 -nodes -days 1 -keyout key.pem -out cert.pem
    -subj /CN=relot -addext subjectAltName=IP:127.0.0.1`;
  await runFile('openssl', args.split(/\s+/), { cwd: releaseDirectory });
  return readFile(join(releaseDirectory, 'cert.pem'), 'utf8');
}

async function runScript(args: string[], overrides: NodeJS.ProcessEnv = {}) {
  const options = { cwd: releaseDirectory, env: { ...environment, ...overrides } };
  return (await runFile(process.execPath, args, options)).stdout.trim();
}

function createClient(accessToken?: string) {
  const agent = supertest.agent(`https://127.0.0.1:${port}`).ca(certificate);
  return accessToken ? agent.auth(accessToken, { type: 'bearer' }) : agent;
}

async function signUpOwner() {
  const email = createEmail();
  const account = { email, password: PASSWORD, displayName: 'Mara' };
  const signUp = await createClient().post('/auth/signup').send(account).expect(201);
  const { body } = await createClient(signUp.body.accessToken).post('/shops').send(SHOP_INPUT);
  return { email, client: createClient(body.accessToken), locationId: body.location.id };
}

beforeAll(async () => {
  await buildRelease();
  certificate = await createCertificate();
  const keyFile = await runScript(['dist/cli.js', 'generate-backup-key']);
  await writeFile(join(releaseDirectory, 'backup.key'), keyFile);
  environment.BACKUP_AGE_RECIPIENT = /age1\w+/.exec(keyFile)![0];

  const options = { cwd: releaseDirectory, env: environment };
  serverProcess = spawn(process.execPath, ['dist/main.js'], options);
  port = await waitForOutput(serverProcess, /"port":(\d+),/);
}, 180_000);

afterAll(async () => {
  if (serverProcess) await stopProcess(serverProcess);
  await dropTestDatabase(environment.DATABASE_URL!);
  await rm(releaseDirectory, { recursive: true });
});

it('takes a sign-up and a sale over HTTPS', async () => {
  const { client, locationId } = await signUpOwner();
  const deviceId = randomUUID();
  await client.post('/devices').send({ id: deviceId }).expect(200);
  await client.post('/sync/push').send({ deviceId, changes: buildSoldItemChanges({ locationId }) });
  expect((await client.get('/sync/pull')).body.rows).toMatchObject({
    sales: [{ totalCents: 4250 }],
    items: [{ status: 'sold' }],
  });
});

it('refuses a fake receipt', async () => {
  const { client } = await signUpOwner();
  const purchase = { receipt: 'fake-receipt:network:active', plan: 'network' };
  const request = client.post('/subscription/verify').send(purchase);
  expect(await getOutcome(request)).toBe('422 invalid_receipt');
});

it('has no dev route', async () => {
  const { client } = await signUpOwner();
  expect(await getOutcome(client.post('/dev/trial'))).toBe('404 not_found');
});

it('allows no cross-origin request', async () => {
  const { headers } = await createClient().get('/health').set('Origin', 'https://example.com');
  expect(headers['access-control-allow-origin']).toBeUndefined();
});

it('refuses to start without a secret', async () => {
  await expect(runScript(['dist/main.js'], { TOKEN_SECRET: '' })).rejects.toMatchObject({
    code: 1,
    stderr: 'Invalid configuration:\n  TOKEN_SECRET: is required\n',
  });
});

it('lets the operator set a plan', async () => {
  const { email, client } = await signUpOwner();
  await runScript(['dist/cli.js', 'set-plan', email, 'network']);
  expect((await client.get('/sync/pull')).body.rows.shops).toMatchObject([{ plan: 'network' }]);
});

it('lets the operator restore the backup that the job wrote', async () => {
  const { client } = await signUpOwner();
  await vi.waitUntil(
    async () => (await client.get('/backups/status')).body.lastSucceededAt,
    WAIT_OPTIONS,
  );
  const [backupName] = await readdir(environment.BACKUP_DIRECTORY!);
  const target = {
    DATABASE_URL: await createTestDatabase(),
    PHOTO_DIRECTORY: join(releaseDirectory, 'restored-photos'),
  };
  onTestFinished(() => dropTestDatabase(target.DATABASE_URL));

  const args = ['dist/cli.js', 'restore', `backups/${backupName}`, 'backup.key'];
  expect(await runScript(args, target)).toBe(`Restored backups/${backupName}.`);
});

it('survives the loss of every database connection', async () => {
  await runMaintenanceQuery(
    environment.DATABASE_URL!,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
    [getDatabaseName(environment.DATABASE_URL!)],
  );
  await expect.poll(() => getOutcome(createClient().get('/health')), WAIT_OPTIONS).toBe('200');
});

it('exits cleanly on SIGTERM', async () => {
  const options = { cwd: releaseDirectory, env: environment };
  const secondProcess = spawn(process.execPath, ['dist/main.js'], options);
  await waitForOutput(secondProcess, /(Listening)/);
  expect(await stopProcess(secondProcess)).toBe(0);
});
