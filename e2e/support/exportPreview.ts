import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashFiles } from '../../dev/scripts/hashFiles';
import { DEV_PROJECT_DIRECTORY, spawnExpo } from '../../dev/scripts/spawnExpo';

const OUTPUT_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist');
const SOURCE_PATHSPECS = [
  ...['app', 'assets', 'dev', 'src', 'global.css', '*.config.js', 'app.json', 'package-lock.json'],
  ...[':!server', ':!dev/demo', ':!dev/scripts', ':!*.test.ts', ':!*.test.tsx'],
];

/** Exports the browser preview unless its sources are unchanged, and returns its directory. */
export async function exportPreview(): Promise<string> {
  const stampPath = path.join(OUTPUT_DIRECTORY, `.${hashFiles(SOURCE_PATHSPECS)}`);
  if (!existsSync(stampPath)) {
    const expo = spawnExpo(
      ['export', '--platform', 'web', '--no-minify'],
      ['ignore', 'ignore', 'inherit'],
    );
    await once(expo, 'exit');
    if (expo.exitCode !== 0) throw new Error(`expo export exited with code ${expo.exitCode}`);
    writeFileSync(stampPath, '');
  }
  return OUTPUT_DIRECTORY;
}
