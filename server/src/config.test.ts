import { generateX25519Identity, identityToRecipient } from 'age-encryption';
import { expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from './config.js';

const identity = await generateX25519Identity();
const VALID_ENVIRONMENT = {
  PORT: '8080',
  DATABASE_URL: 'postgresql://relot@localhost/relot',
  TOKEN_SECRET: 'x'.repeat(32),
  PHOTO_DIRECTORY: '/srv/relot/photos',
  BACKUP_DIRECTORY: '/srv/relot/backups',
  BACKUP_AGE_RECIPIENT: await identityToRecipient(identity),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Relot <relot@example.com>',
  SUPPORT_EMAIL: 'support@example.com',
  APPLE_CLIENT_ID: 'app.relot',
  TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8',
};

const parseWith = (overrides: object) =>
  parseConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, ...overrides });

it('parses a valid environment', () => {
  expect(parseWith({})).toMatchObject({ PORT: 8080, TRUSTED_PROXIES: ['127.0.0.1', '10.0.0.0/8'] });
});

it('names every missing or empty variable at once', () => {
  expect(() => parseWith({ PORT: undefined, DATABASE_URL: undefined, TOKEN_SECRET: '' })).toThrow(
    'Invalid configuration:\n  PORT: is required\n  DATABASE_URL: is required\n  TOKEN_SECRET: is required',
  );
});

it.each([
  ['TOKEN_SECRET', { TOKEN_SECRET: 'short' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/relot' }],
  ['TLS_CERT_FILE', { TRUSTED_PROXIES: undefined }],
  ['TLS_KEY_FILE', { TLS_CERT_FILE: '/etc/relot/cert.pem' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['BACKUP_DIRECTORY', { BACKUP_DIRECTORY: '/srv/relot/photos/backups' }],
])('names an invalid %s', (variableName, overrides) => {
  expect(() => parseWith(overrides)).toThrow(`  ${variableName}`);
});

it('refuses a private key as the backup recipient without printing it', () => {
  expect(() => parseWith({ BACKUP_AGE_RECIPIENT: identity })).toThrow(
    /^Invalid configuration:\n {2}BACKUP_AGE_RECIPIENT: must be an age public key \(age1...\)$/,
  );
});
