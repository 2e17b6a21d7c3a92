import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from './app.js';
import type { AppContext } from './context.js';
import { attachLiveServer } from './modules/live/liveServer.js';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_SWEEP_INTERVAL_MS = 50;

interface ServerOptions {
  port: number;
  host?: string;
  tls?: { cert: Buffer; key: Buffer };
  app?: Express;
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections, and resolves once the requests in flight have finished. */
  close(): Promise<void>;
}

export async function startServer(
  context: AppContext,
  { port, host, tls, app = createApp(context) }: ServerOptions,
): Promise<RunningServer> {
  const server = tls ? createHttpsServer(tls, app) : createHttpServer(app);
  const liveServer = await attachLiveServer(server, context);
  server.listen(port, host);
  await once(server, 'listening');

  async function close(): Promise<void> {
    const closed = once(server.close(), 'close');
    // A keep-alive connection stays open after its last response, and would hold up the close.
    const idleSweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
    const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await liveServer.close();
    await closed;
    clearInterval(idleSweep);
    clearTimeout(drainTimeout);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
