import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';

/** Runs pg_dump or pg_restore while `transfer` feeds or drains it; rejects if either fails. */
export async function runPostgresTool(
  command: 'pg_dump' | 'pg_restore',
  { databaseUrl, args }: { databaseUrl: string; args: string[] },
  transfer: (streams: { stdin: Writable; stdout: Readable }) => Promise<void>,
): Promise<void> {
  // Arguments are visible in the process list, so the password goes through the environment.
  const url = new URL(databaseUrl);
  const env = url.password
    ? { ...process.env, PGPASSWORD: decodeURIComponent(url.password) }
    : process.env;
  url.password = '';

  const child = spawn(command, [...args, '--no-password', `--dbname=${url.href}`], { env });
  await once(child, 'spawn');

  const transferError = transfer(child).then(
    () => undefined,
    (error: Error) => {
      child.kill();
      return error;
    },
  );
  const [stderr, error] = await Promise.all([
    text(child.stderr),
    transferError,
    once(child, 'close'),
  ]);
  if (error || child.exitCode !== 0) {
    const reasons = [stderr.trim(), error?.message].filter(Boolean).join('; ');
    throw new Error(`${command} failed with ${child.exitCode ?? child.signalCode}: ${reasons}`);
  }
}
