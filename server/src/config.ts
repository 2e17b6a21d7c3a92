import { isAbsolute, relative } from 'node:path';
import { Encrypter } from 'age-encryption';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

function isAgeRecipient(recipient: string): boolean {
  try {
    new Encrypter().addRecipient(recipient);
    return true;
  } catch {
    return false;
  }
}

const absolutePath = z.string().refine(isAbsolute, 'must be an absolute path');

const proxyList = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a subnet'),
    ),
  );

export const configFields = z.object({
  PORT: z.string().transform(Number).pipe(z.int().min(0).max(65_535)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TOKEN_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PHOTO_DIRECTORY: absolutePath,
  BACKUP_DIRECTORY: absolutePath,
  BACKUP_AGE_RECIPIENT: z.string().refine(isAgeRecipient, 'must be an age public key (age1...)'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  SUPPORT_EMAIL: z.email(),
  APPLE_CLIENT_ID: z.string(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: proxyList.default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export const serverConfigSchema = configFields
  .refine((config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    path: ['TLS_KEY_FILE'],
    error: 'must be set together with TLS_CERT_FILE',
  })
  .refine((config) => Boolean(config.TLS_CERT_FILE) || config.TRUSTED_PROXIES.length > 0, {
    path: ['TLS_CERT_FILE'],
    error: 'is required unless TRUSTED_PROXIES names a proxy that terminates TLS',
  })
  .refine((config) => relative(config.PHOTO_DIRECTORY, config.BACKUP_DIRECTORY).startsWith('..'), {
    path: ['BACKUP_DIRECTORY'],
    error: 'must be outside PHOTO_DIRECTORY',
  });

/** Throws one error that names every invalid variable, and none of their values. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
