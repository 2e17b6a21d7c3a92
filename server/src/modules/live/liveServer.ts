import type { IncomingMessage, Server } from 'node:http';
import proxyAddress from 'proxy-addr';
import { WebSocketServer, type WebSocket } from 'ws';
import type { AppContext } from '../../context.js';
import { CHANNELS } from './channel.js';
import { startListener } from './listener.js';
import { Subscriptions } from './subscriptions.js';

const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 4096;

/** An upgrade bypasses Express, so this applies the trust rule of its `request.secure`. */
function isForwardedOverTls(request: IncomingMessage, trustedProxies: string[]): boolean {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  const [protocol = ''] = String(request.headers['x-forwarded-proto']).split(',');
  // Some proxies report an upgrade over TLS as `wss`.
  const isTlsProtocol = ['https', 'wss'].includes(protocol.trim());
  return isTlsProtocol && isTrustedProxy(request.socket.remoteAddress ?? '', 0);
}

/** Terminates each socket that has not answered the previous ping. */
function startHeartbeat(socketServer: WebSocketServer): NodeJS.Timeout {
  const unansweredSockets = new WeakSet<WebSocket>();
  return setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unansweredSockets.has(socket)) {
        socket.terminate();
        continue;
      }
      unansweredSockets.add(socket);
      socket.once('pong', () => unansweredSockets.delete(socket));
      socket.ping();
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/** Serves the `/live` WebSocket, which tells a shop's devices when to pull. */
export async function attachLiveServer(
  httpServer: Server,
  context: AppContext,
): Promise<{ close(): Promise<void> }> {
  const subscriptions = new Subscriptions(context);
  const stopListener = await startListener(context, {
    onNotification(channel, shopId) {
      if (channel === CHANNELS.accessChanged) void subscriptions.announceAccessChange(shopId);
      else subscriptions.announceChange(shopId);
    },
    onReconnect: () => void subscriptions.announceToAllShops(),
  });

  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/live',
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ req, secure }: { req: IncomingMessage; secure: boolean }) =>
      !context.requireHttps || secure || isForwardedOverTls(req, context.trustedProxies),
  });
  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', (error) => context.logger.debug({ err: error }, 'Live socket failed'));
      subscriptions.acceptSocket(socket);
    });
  });
  const heartbeatTimer = startHeartbeat(socketServer);

  return {
    async close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await stopListener();
    },
  };
}
