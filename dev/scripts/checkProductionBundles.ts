import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseApiUrl } from '../../src/parseApiUrl';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|e2e|node_modules\/relot-dev)\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMapText) as { sources: string[] }).sources;
    });
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  // Guards the pattern against a change in how source maps spell paths.
  assert(
    sources.some((source) => /^\/?src\/registerApp\.tsx$/.test(source)),
    `The ${platform} source map does not list src/registerApp.tsx`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl) {
  assert(
    parseApiUrl(apiUrl),
    `EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl}"`,
  );
} else {
  console.log('EXPO_PUBLIC_API_URL is unset, so these bundles only show that they have no server.');
}
