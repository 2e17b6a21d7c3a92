// Copies the SQL migrations into one JSON file, which Metro, Jest and Node all import natively.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const migrationDirectory = join(__dirname, '../../src/db/migrations');

const migrations = readdirSync(migrationDirectory)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => ({
    name,
    lines: readFileSync(join(migrationDirectory, name), 'utf8').split('\n'),
  }));

writeFileSync(join(migrationDirectory, 'bundle.json'), `${JSON.stringify(migrations, null, 2)}\n`);
