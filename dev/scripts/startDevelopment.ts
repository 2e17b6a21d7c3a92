import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { DEMO_LOGINS, seedDemoShop } from '../demo';
import { spawnExpo } from './spawnExpo';
import { ServerExitError, spawnServer } from './spawnServer';

async function startDevelopment(): Promise<void> {
  if (!existsSync('server/node_modules')) {
    console.error("Install the server's packages first: npm ci --prefix server");
    process.exit(1);
  }
  const apiPort = await getPort({ port: Number(process.env.PORT ?? 3000) });
  const bundlerPort = await getPort({ port: 8081 });

  const server = await spawnServer(apiPort, {
    DATA_DIRECTORY: process.env.DATA_DIRECTORY ?? path.resolve('.data'),
  });
  process.on('exit', () => server.childProcess.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  console.log('Preparing the demo shop…');
  await seedDemoShop(server.apiUrl);
  console.log(`
  Browser preview  http://localhost:${bundlerPort}
  Phone            open the development build and scan the QR code below
  API              ${server.apiUrl}
  Owner login      ${DEMO_LOGINS.owner.email} / ${DEMO_LOGINS.owner.password}
  Staff login      ${DEMO_LOGINS.staff.email} / ${DEMO_LOGINS.staff.password}
`);

  const expo = spawnExpo(['start', '--dev-client', '--port', String(bundlerPort)], 'inherit', {
    EXPO_PUBLIC_API_PORT: String(apiPort),
  });
  process.on('exit', () => expo.kill());

  await Promise.race([once(expo, 'exit'), once(server.childProcess, 'exit')]);
  process.exit(expo.exitCode ?? server.childProcess.exitCode ?? 1);
}

startDevelopment().catch((error: unknown) => {
  // A server that exits has already printed the reason.
  if (!(error instanceof ServerExitError)) console.error(error);
  process.exit(1);
});
