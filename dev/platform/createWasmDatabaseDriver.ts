import type { DatabaseDriver, SqlValue } from '@/platform/database';

import type { DatabaseCommand, DatabaseReply } from './wasmDatabaseProtocol';

/**
 * Unencrypted SQLite in OPFS, where a second tab waits for the first to close.
 * The worker starts immediately, so that it has loaded before the page goes offline.
 */
export function createWasmDatabaseDriver(): DatabaseDriver {
  const worker = new Worker(new URL('./wasmDatabaseWorker', window.location.href));

  function sendCommand(command: DatabaseCommand): Promise<SqlValue[][]> {
    const { port1: replyPort, port2: workerPort } = new MessageChannel();
    worker.postMessage(command, [workerPort]);
    return new Promise((resolve, reject) => {
      replyPort.onmessage = ({ data: reply }: MessageEvent<DatabaseReply>) => {
        replyPort.close();
        if ('rows' in reply) resolve(reply.rows);
        else reject(new Error(reply.errorMessage));
      };
    });
  }

  return {
    async open(name) {
      await sendCommand({ type: 'open', name });
      return {
        executeScript: async (sql) => void (await sendCommand({ type: 'script', name, sql })),
        query: (sql, params = []) => sendCommand({ type: 'query', name, sql, params }),
        close: async () => void (await sendCommand({ type: 'close', name })),
      };
    },
    delete: async (name) => void (await sendCommand({ type: 'delete', name })),
  };
}
