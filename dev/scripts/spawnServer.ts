import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  apiUrl: string;
  childProcess: ChildProcess;
}

export class ServerExitError extends Error {}

function isHealthy(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the server's development entry and resolves when it answers `GET /health`. */
export async function spawnServer(
  port: number,
  environment: Record<string, string> = {},
  entryPath = 'dev/main.ts',
): Promise<ServerProcess> {
  const apiUrl = `http://localhost:${port}`;
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(apiUrl))) {
    if (childProcess.exitCode !== null || childProcess.signalCode !== null) {
      throw new ServerExitError(`The server exited before it listened on port ${port}`);
    }
    if (Date.now() > deadlineMs) {
      childProcess.kill();
      throw new Error(`${apiUrl}/health did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { apiUrl, childProcess };
}
