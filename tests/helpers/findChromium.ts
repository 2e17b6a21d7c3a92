import { execSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on PATH. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome || ' +
        '{ echo "Chromium is not on PATH; install it or set CHROMIUM_PATH." >&2; exit 1; }',
      { encoding: 'utf8' },
    ).trim()
  );
}
