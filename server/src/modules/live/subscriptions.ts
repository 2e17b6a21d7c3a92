import type { WebSocket } from 'ws';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { authenticateMember, type Caller } from '../../middleware/authenticate.js';

const CHANGED_MESSAGE = JSON.stringify({ type: 'changed' });
const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** An application close code is 4000 plus the HTTP status. */
const CLOSE_CODE_BASE = 4000;
const CLOSE_CODE_UNAUTHORIZED = 4401;
const CLOSE_CODE_INTERNAL_ERROR = 1011;

/** The sockets of this process, by shop. */
export class Subscriptions {
  private readonly tokensByShopId = new Map<string, Map<WebSocket, string>>();
  /**
   * A device pulls as soon as its socket opens. A change between that moment and the end of
   * authentication is noted here, so that the device still hears of it.
   */
  private readonly missedShopIdsBySocket = new Map<WebSocket, Set<string>>();

  constructor(private readonly context: AppContext) {}

  /** Subscribes `socket` to the shop of the access token that is its first message. */
  acceptSocket(socket: WebSocket): void {
    let closeTimer = this.scheduleClose(socket, AUTHENTICATION_TIMEOUT_MS);
    this.missedShopIdsBySocket.set(socket, new Set());
    socket.once('close', () => {
      clearTimeout(closeTimer);
      this.missedShopIdsBySocket.delete(socket);
    });
    socket.once('message', (message: Buffer) => {
      const accessToken = message.toString();
      void this.authenticateSocket(socket, accessToken).then((caller) => {
        if (!caller || socket.readyState !== socket.OPEN) return;
        clearTimeout(closeTimer);
        const remainingMs = caller.tokenExpiresAt.getTime() - this.context.clock.now().getTime();
        closeTimer = this.scheduleClose(socket, remainingMs);
        this.subscribe(socket, caller.shopId, accessToken);
      });
    });
  }

  announceChange(shopId: string): void {
    for (const missedShopIds of this.missedShopIdsBySocket.values()) missedShopIds.add(shopId);
    for (const socket of this.tokensByShopId.get(shopId)?.keys() ?? []) {
      socket.send(CHANGED_MESSAGE);
    }
  }

  /** Announces the change, then closes the shop's sockets whose session or membership ended. */
  async announceAccessChange(shopId: string): Promise<void> {
    this.announceChange(shopId);
    for (const [socket, accessToken] of this.tokensByShopId.get(shopId) ?? []) {
      await this.authenticateSocket(socket, accessToken);
    }
  }

  async announceToAllShops(): Promise<void> {
    // One shop at a time, so that the pulls and checks do not all start at once.
    for (const shopId of [...this.tokensByShopId.keys()]) await this.announceAccessChange(shopId);
  }

  private scheduleClose(socket: WebSocket, delayMs: number): NodeJS.Timeout {
    return setTimeout(() => socket.close(CLOSE_CODE_UNAUTHORIZED, 'unauthorized'), delayMs);
  }

  /** Closes `socket` and returns undefined when `accessToken` gives no access. */
  private async authenticateSocket(
    socket: WebSocket,
    accessToken: string,
  ): Promise<Caller | undefined> {
    try {
      return await authenticateMember(this.context, accessToken);
    } catch (error) {
      if (error instanceof ApiError) {
        socket.close(CLOSE_CODE_BASE + error.status, error.code);
      } else {
        this.context.logger.error({ err: error }, 'Authentication of a live socket failed');
        socket.close(CLOSE_CODE_INTERNAL_ERROR);
      }
      return undefined;
    }
  }

  private subscribe(socket: WebSocket, shopId: string, accessToken: string): void {
    const tokens = this.tokensByShopId.get(shopId) ?? new Map<WebSocket, string>();
    this.tokensByShopId.set(shopId, tokens.set(socket, accessToken));
    socket.once('close', () => {
      tokens.delete(socket);
      if (tokens.size === 0) this.tokensByShopId.delete(shopId);
    });

    const hasMissedChange = this.missedShopIdsBySocket.get(socket)?.has(shopId);
    this.missedShopIdsBySocket.delete(socket);
    if (hasMissedChange) {
      socket.send(CHANGED_MESSAGE);
      void this.authenticateSocket(socket, accessToken);
    }
  }
}
