import { WebSocket } from 'ws';

import type { Network } from '@/platform/network';
import type { SocketConnection, SocketListeners } from '@/platform/transport';

import { Emitter } from '../../dev/platform/Emitter';

/** One device's connectivity. While it is offline, its HTTP requests and WebSockets fail. */
export class FakeNetwork implements Network {
  private isConnected = true;
  private lostResponsePattern: RegExp | null = null;
  private readonly sockets = new Set<WebSocket>();
  private readonly connectivityChanges = new Emitter<boolean>();

  readonly onChange = this.connectivityChanges.subscribe;

  isOnline(): Promise<boolean> {
    return Promise.resolve(this.isConnected);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    if (!isOnline) this.terminateSockets();
    this.connectivityChanges.emit(isOnline);
  }

  /** The next request whose URL matches `urlPattern` reaches the server, then fails. */
  dropNextResponse(urlPattern: RegExp): void {
    this.lostResponsePattern = urlPattern;
  }

  terminateSockets(): void {
    for (const socket of this.sockets) socket.terminate();
  }

  readonly fetch = async (input: URL | Request | string, init?: RequestInit): Promise<Response> => {
    this.assertConnected();
    const response = await fetch(input, init);
    if (this.lostResponsePattern?.test(response.url)) {
      this.lostResponsePattern = null;
      throw new TypeError('Failed to fetch');
    }
    this.assertConnected();
    return response;
  };

  readonly openSocket = (url: string, listeners: SocketListeners): SocketConnection => {
    const socket = new WebSocket(url);
    this.sockets.add(socket);
    socket.on('open', () => listeners.onOpen());
    socket.on('message', (data: Buffer) => listeners.onMessage(data.toString()));
    // ws throws an "error" event that has no listener; "close" always follows it.
    socket.on('error', () => undefined);
    socket.on('close', (code) => {
      this.sockets.delete(socket);
      listeners.onClose(code);
    });
    if (!this.isConnected) socket.terminate();
    return socket;
  };

  private assertConnected(): void {
    if (!this.isConnected) throw new TypeError('Failed to fetch');
  }
}
