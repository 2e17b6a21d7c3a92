import { Client } from 'pg';

import { startServer } from './startServer';

it('drops the database when the server stops', async () => {
  const server = await startServer();

  await server.stop();

  await expect(new Client(server.databaseUrl).connect()).rejects.toThrow('does not exist');
});
