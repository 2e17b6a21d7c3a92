import pg from 'pg';
import type { AppContext } from '../../context.js';
import { CONNECTION_TIMEOUT_MS } from '../../db/client.js';
import { CHANNELS } from './channel.js';

const RECONNECT_DELAY_MS = 1000;
const KEEP_ALIVE_DELAY_MS = 30_000;

interface ListenerCallbacks {
  onNotification: (channel: string, shopId: string) => void;
  /** Notifications sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Listens on a connection of its own, which it reopens until the returned function is called. */
export async function startListener(
  { databaseUrl, logger }: AppContext,
  { onNotification, onReconnect }: ListenerCallbacks,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let connection = connect();

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'relot_listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', ({ channel, payload = '' }) => onNotification(channel, payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNELS.rowsChanged}; LISTEN ${CHANNELS.accessChanged}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', scheduleReconnect);
    return client;
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connection = connect();
      connection.then(onReconnect, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connection;
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    const client = await connection.catch(() => undefined);
    await client?.end();
  };
}
