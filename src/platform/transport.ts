import type { CreateAxiosDefaults } from 'axios';

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection never opened. */
  onClose(code: number): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  axiosDefaults: CreateAxiosDefaults;
  openSocket(url: string, listeners: SocketListeners): SocketConnection;
}

export function openWebSocket(url: string, listeners: SocketListeners): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
}
