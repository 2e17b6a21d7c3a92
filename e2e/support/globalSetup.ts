import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { startServer } from '../../tests/helpers/startServer';
import { exportPreview } from './exportPreview';

/** Serves the browser preview and the API on free ports, and returns the teardown function. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  const previewDirectory = await exportPreview();
  const apiServer = process.env.E2E_API_URL ? undefined : await startServer();
  const previewServer = createServer(sirv(previewDirectory, { single: true }));
  await once(previewServer.listen(0, 'localhost'), 'listening');

  if (apiServer) process.env.E2E_API_URL = apiServer.apiUrl;
  process.env.E2E_PREVIEW_URL = `http://localhost:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await apiServer?.stop();
  };
}
