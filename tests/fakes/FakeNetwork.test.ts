import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

import { FakeNetwork } from './FakeNetwork';

const server = createServer((_request, response) => response.end('ok'));
new WebSocketServer({ server });
let url: string;

function connectSocket(network: FakeNetwork, onOpen: () => void) {
  return new Promise<number>((onClose) => {
    network.openSocket(url, { onOpen, onMessage: jest.fn(), onClose });
  });
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.close();
});

it('passes a request through while online', async () => {
  expect(await (await new FakeNetwork().fetch(url)).text()).toBe('ok');
});

it('rejects a request while offline', async () => {
  const network = new FakeNetwork();
  network.setOnline(false);

  await expect(network.fetch(url)).rejects.toThrow('Failed to fetch');
});

it('never opens a socket while offline', async () => {
  const network = new FakeNetwork();
  const onOpen = jest.fn();
  network.setOnline(false);

  await connectSocket(network, onOpen);

  expect(onOpen).not.toHaveBeenCalled();
});

it('closes an open socket abnormally when it goes offline', async () => {
  const network = new FakeNetwork();

  expect(await connectSocket(network, () => network.setOnline(false))).toBe(1006);
});
