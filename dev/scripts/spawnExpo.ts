import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the Expo CLI on the development project without any request to Expo's services. */
export function spawnExpo(
  expoArguments: string[],
  stdio: SpawnOptions['stdio'],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...environment,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Headless mode skips the download of the debugger, and would also hide the QR code.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_QR_CODE: '0',
    },
    stdio,
  });
}
