import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import {
  signInOnNewDevice,
  signUpOwner,
  signUpStaff,
  type TestMember,
} from '../../../tests/helpers/accounts.js';
import { buildItem } from '../../../tests/helpers/changes.js';
import { pushAccepted, pushChange } from '../../../tests/helpers/sync.js';
import { setUpTestServer, TestServer } from '../../../tests/helpers/testServer.js';
import { authenticateMember } from '../../middleware/authenticate.js';
import { MINUTE_MS } from '../../time.js';

const server = setUpTestServer();
let owner: TestMember;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

const WAIT_OPTIONS = { timeout: 20_000 };
const CHANGED = '{"type":"changed"}';

async function openSocket(accessToken?: string, serverUrl = server.url, options = {}) {
  const socket = new WebSocket(`${serverUrl}/live`, options);
  const messages: string[] = [];
  socket.on('message', (message: Buffer) => messages.push(message.toString()));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  if (accessToken) socket.send(accessToken);
  const waitForMessages = (count: number) =>
    vi.waitFor(() => expect(messages.length).toBeGreaterThanOrEqual(count), WAIT_OPTIONS);
  return { socket, messages, closeCode, waitForMessages };
}

/** Opens a socket, and confirms its subscription with a change. */
async function openSubscribedSocket(member: TestMember, serverUrl = server.url) {
  const connection = await openSocket(member.accessToken, serverUrl);
  await pushAccepted(member, buildItem(member));
  await connection.waitForMessages(1);
  return connection;
}

async function startSecondServer(overrides = {}) {
  const secondServer = new TestServer();
  const { databaseUrl, tokenSecret } = server.context;
  await secondServer.start(databaseUrl, { tokenSecret, ...overrides });
  onTestFinished(() => secondServer.stop());
  return secondServer;
}

it('announces a push without its data', async () => {
  expect((await openSubscribedSocket(owner)).messages[0]).toBe(CHANGED);
});

it('announces a push that another server process received', async () => {
  const { url } = await startSecondServer();
  expect((await openSubscribedSocket(owner, url)).messages[0]).toBe(CHANGED);
});

it('announces a change made while the socket was authenticating', async () => {
  const { socket, messages, waitForMessages } = await openSocket();
  await openSubscribedSocket(owner);
  socket.send(owner.accessToken);
  await waitForMessages(1);
  expect(messages[0]).toBe(CHANGED);
});

it("announces neither another shop's push nor a rejected one", async () => {
  const otherOwner = await signUpOwner(server);
  const { socket, messages } = await openSubscribedSocket(owner);
  await pushChange(owner, buildItem(owner, { categoryId: randomUUID() }));
  // Notifications and frames arrive in order, so anything announced precedes the pong.
  await openSubscribedSocket(otherOwner);
  socket.ping();
  await once(socket, 'pong');
  expect(messages).toEqual([CHANGED]);
});

it('closes with 4401 on an invalid token', async () => {
  expect(await (await openSocket('not a token')).closeCode).toBe(4401);
});

it('closes with 4401 when the token expires', async () => {
  server.clock.advance(15 * MINUTE_MS - 3000);
  expect(await (await openSocket(owner.accessToken)).closeCode).toBe(4401);
});

it('closes with 4403 when the member is removed', async () => {
  const staff = await signUpStaff(server, owner);
  const { closeCode } = await openSubscribedSocket(staff);
  await owner.client.delete(`/members/${staff.memberId}`).expect(204);
  expect(await closeCode).toBe(4403);
});

it('closes with 4401 when the device is signed out remotely', async () => {
  const secondDevice = await signInOnNewDevice(server, owner);
  const { closeCode } = await openSubscribedSocket(secondDevice);
  const { sessionId } = await authenticateMember(server.context, secondDevice.accessToken);
  await owner.client.delete(`/sessions/${sessionId}`).expect(204);
  expect(await closeCode).toBe(4401);
});

it('drops a socket that does not answer a ping', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const { url } = await startSecondServer();
  const { closeCode } = await openSocket(owner.accessToken, url, { autoPong: false });
  vi.advanceTimersByTime(60_000);
  vi.useRealTimers();
  expect(await closeCode).toBe(1006);
});

it('announces a change after it has reconnected to the database, and listens again', async () => {
  const { messages, waitForMessages } = await openSubscribedSocket(owner);
  await server.db.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'relot_listener'`);
  await waitForMessages(2);
  await pushAccepted(owner, buildItem(owner));
  await waitForMessages(3);
  expect(messages).toEqual([CHANGED, CHANGED, CHANGED]);
});

describe('when HTTPS is required', () => {
  async function openProxiedSocket(trustedProxies: string[], protocol: string) {
    const { url } = await startSecondServer({ requireHttps: true, trustedProxies });
    return openSocket(owner.accessToken, url, { headers: { 'X-Forwarded-Proto': protocol } });
  }

  it('accepts HTTPS from a trusted proxy', async () => {
    const { socket } = await openProxiedSocket(['127.0.0.1'], 'https');
    expect(socket.readyState).toBe(WebSocket.OPEN);
  });

  it('refuses HTTP from a trusted proxy', async () => {
    await expect(openProxiedSocket(['127.0.0.1'], 'http')).rejects.toThrow('401');
  });

  it('ignores X-Forwarded-Proto from any other address', async () => {
    await expect(openProxiedSocket([], 'https')).rejects.toThrow('401');
  });
});
