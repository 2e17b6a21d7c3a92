import type { SocketConnection } from '@/platform/transport';

import { createRetryTimer } from './backoff';
import type { SyncContext } from './context';

/** A socket that stayed open this long was healthy, so its close starts a new backoff. */
const HEALTHY_DURATION_MS = 30_000;
/** The server closes with 4000 plus an HTTP status when the token gives no access. */
const MIN_ACCESS_CLOSE_CODE = 4000;

export interface LiveConnection {
  /** Replaces the current socket, which may be dead without having closed. */
  connect(): void;
  disconnect(): void;
}

/** Calls `onChanged` for each server event, and on connecting, to cover the missed ones. */
export function createLiveConnection(
  { adapters: { transport, clock }, api }: SyncContext,
  onChanged: () => void,
): LiveConnection {
  const url = `${transport.apiUrl.replace(/^http/, 'ws')}/live`;
  const reconnectTimer = createRetryTimer(openSocket);
  let currentSocket: SocketConnection | undefined;

  function openSocket(): void {
    const startTimeMs = clock.now().getTime();
    const socket = transport.openSocket(url, {
      onOpen() {
        if (socket !== currentSocket) return;
        socket.send(api.getAccessToken() ?? '');
        onChanged();
      },
      onMessage() {
        if (socket === currentSocket) onChanged();
      },
      onClose(code) {
        if (socket !== currentSocket) return;
        // The sync refreshes an expired token, or finds out that access has ended.
        if (code >= MIN_ACCESS_CLOSE_CODE) onChanged();
        if (clock.now().getTime() - startTimeMs > HEALTHY_DURATION_MS) reconnectTimer.reset();
        reconnectTimer.schedule();
      },
    });
    currentSocket = socket;
  }

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    reconnectTimer.reset();
    socket?.close();
  }

  return {
    connect() {
      disconnect();
      openSocket();
    },
    disconnect,
  };
}
