import { serializeError } from './logger.js';

/** Runs `shutDown` on the first SIGTERM or SIGINT. A repeated signal does not interrupt it. */
export function onShutdownSignal(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      shutdown ??= shutDown().then(() => process.exit(0));
    });
  }
}

export function exitWithError(error: unknown): never {
  // Node reports a refused connection to a host with several addresses without a message.
  const { message, code } = serializeError(error);
  console.error(message || code);
  process.exit(1);
}
