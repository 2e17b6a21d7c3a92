import { EventEmitter, once } from 'node:events';
import express from 'express';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../tests/helpers/testServer.js';
import { startServer } from './server.js';

const server = setUpTestServer();

it('finishes a request in flight before it closes', async () => {
  const requests = new EventEmitter();
  const app = express().use((_request, response) => void requests.emit('request', response));
  const runningServer = await startServer(server.context, { port: 0, host: '127.0.0.1', app });
  const clientResponse = fetch(`http://127.0.0.1:${runningServer.port}`);
  const [serverResponse] = await once(requests, 'request');

  const closed = runningServer.close();
  setTimeout(() => serverResponse.send('finished'), 200);
  await closed;

  expect(await (await clientResponse).text()).toBe('finished');
});
