import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

/** Hashes the names and contents of the files, tracked or not, that match the Git `pathspecs`. */
export function hashFiles(pathspecs: string[]): string {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--'];
  const filePaths = execFileSync('git', [...gitArguments, ...pathspecs], { encoding: 'utf8' })
    .split('\0')
    .filter(existsSync)
    .sort();
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}
