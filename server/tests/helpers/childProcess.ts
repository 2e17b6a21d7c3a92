import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

/** Resolves to the first capture of `pattern` in the output; rejects if the process exits first. */
export function waitForOutput(child: ChildProcessWithoutNullStreams, pattern: RegExp) {
  return new Promise<string>((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += String(chunk);
        const capture = pattern.exec(output)?.[1];
        if (capture) resolve(capture);
      });
    }
    child.on('close', () => reject(new Error(`The process exited with the output: ${output}`)));
  });
}

/** Sends SIGTERM, and returns the exit code. */
export async function stopProcess(child: ChildProcessWithoutNullStreams) {
  if (child.exitCode === null && child.kill('SIGTERM')) await once(child, 'close');
  return child.exitCode;
}
