import { execSync } from 'node:child_process';

import { hashFiles } from './hashFiles';

const GENERATORS = [
  { command: 'npm run api:generate', outputs: ['server/openapi.json', 'src/api/schema.d.ts'] },
  { command: 'npm run db:generate', outputs: ['server/migrations', 'src/db/migrations'] },
];

for (const { command, outputs } of GENERATORS) {
  const previousHash = hashFiles(outputs);
  execSync(command, { stdio: ['ignore', 'ignore', 'inherit'] });
  if (hashFiles(outputs) !== previousHash) {
    console.error(`"${command}" changed ${outputs.join(' or ')}; commit the result.`);
    process.exitCode = 1;
  }
}
