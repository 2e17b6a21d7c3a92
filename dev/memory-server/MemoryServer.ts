import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

import type { Schemas, StoredChange } from '@/api/types';
import type { SyncedRows } from '@/db/syncedTables';

import { MemoryShop } from './MemoryShop';

interface RequestFields {
  id?: string;
  deviceId?: string;
  cursor?: string;
  registerCode?: string;
  refreshToken?: string;
  changes?: StoredChange[];
}

export interface RecordedRequest {
  path: string;
  query: URLSearchParams;
  headers: IncomingMessage['headers'];
  body: RequestFields;
}

export interface Reply {
  status: number;
  body: object;
}

export function buildProblem(status: number, code: Schemas['Problem']['code']): Reply {
  return { status, body: { title: code, status, code, detail: code } };
}

/**
 * A sync server for one shop. Any login signs in the first member, and a refresh token is the
 * id of its member.
 */
export class MemoryServer {
  readonly shop = new MemoryShop(() => this.broadcastChanged());
  readonly requests: RecordedRequest[] = [];
  /** Runs before each route. A returned reply replaces the route's. */
  intercept: (request: RecordedRequest) => Promise<Reply | void> | Reply | void = () => undefined;
  /** Runs between computing a reply and sending it. */
  beforeReply: (request: RecordedRequest) => Promise<unknown> | void = () => undefined;
  getServerTime: () => Date = () => new Date();

  private readonly httpServer = createServer((request, response) => {
    void this.handleRequest(request, response);
  });
  private readonly liveServer = new WebSocketServer({ server: this.httpServer, path: '/live' });
  private readonly registerCodes = new Map<string, string>();
  private tokenGeneration = 0;

  static async start(rows: SyncedRows): Promise<MemoryServer> {
    const server = new MemoryServer();
    server.shop.putRows(rows);
    await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
    return server;
  }

  get apiUrl(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  /** Every pushed change in order of arrival, replays included. */
  get pushedChanges(): StoredChange[] {
    return this.requests.flatMap(({ body }) => body.changes ?? []);
  }

  expireAccessTokens(): void {
    this.tokenGeneration++;
  }

  closeLiveConnections(): void {
    for (const socket of this.liveServer.clients) socket.terminate();
  }

  async stop(): Promise<void> {
    this.closeLiveConnections();
    const closed = once(this.httpServer.close(), 'close');
    this.httpServer.closeAllConnections();
    await closed;
  }

  private broadcastChanged(): void {
    for (const socket of this.liveServer.clients) socket.send(JSON.stringify({ type: 'changed' }));
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(message.url ?? '', 'http://localhost');
    const json = await text(message).catch(() => '');
    const body = JSON.parse(json || '{}') as RequestFields;
    const request = { path: url.pathname, query: url.searchParams, headers: message.headers, body };
    this.requests.push(request);
    const reply = (await this.intercept(request)) ?? this.routeRequest(request);
    await this.beforeReply(request);
    response.writeHead(reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  }

  private issueTokens(memberId?: string): Reply {
    const member = this.shop.getRows('members').find(({ id }) => id === (memberId ?? id));
    if (!member) return buildProblem(401, 'invalid_refresh_token');
    const user = { id: member.userId, email: null, displayName: member.displayName };
    const accessToken = `${member.id}:${this.tokenGeneration}`;
    return { status: 200, body: { accessToken, refreshToken: member.id, user, member } };
  }

  private routeRequest({ path, query, headers, body }: RecordedRequest): Reply {
    if (path === '/auth/login' || path === '/auth/refresh')
      return this.issueTokens(body.refreshToken);
    if (path === '/auth/logout') return { status: 200, body: {} };

    const [, memberId = '', generation] = headers.authorization?.split(/[ :]/) ?? [];
    if (generation !== String(this.tokenGeneration)) return buildProblem(401, 'unauthorized');
    const cursor = query.get('since') ?? body.cursor;
    if (this.shop.isCursorExpired(cursor)) return buildProblem(410, 'cursor_expired');

    const { id = '', deviceId = '', changes = [] } = body;
    switch (path) {
      case '/devices': {
        // A request without a body is the GET that lists the signed-in devices.
        if (!id) return { status: 200, body: { devices: [] } };
        const nextCode = String.fromCharCode('A'.charCodeAt(0) + this.registerCodes.size);
        const registerCode = this.registerCodes.get(id) ?? body.registerCode ?? nextCode;
        this.registerCodes.set(id, registerCode);
        return { status: 200, body: { id, registerCode } };
      }
      case '/sync/push':
        return { status: 200, body: { results: this.shop.push(changes, { memberId, deviceId }) } };
      case '/sync/pull':
        return {
          status: 200,
          body: { ...this.shop.pull(cursor, memberId), serverTime: this.getServerTime() },
        };
      default:
        return buildProblem(404, 'not_found');
    }
  }
}
