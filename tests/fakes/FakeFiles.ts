import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Files, UploadPart } from '@/platform/files';

import type { FakeNetwork } from './FakeNetwork';

type FileContent = Parameters<typeof writeFile>[1];

const TEMPORARY_DIRECTORY = 'cache/temporary';

export class FakeFiles implements Files {
  constructor(
    private readonly directory: string,
    private readonly network: FakeNetwork,
  ) {}

  getUri(path: string): Promise<string | null> {
    const absolutePath = this.resolvePath(path);
    return Promise.resolve(existsSync(absolutePath) ? pathToFileURL(absolutePath).href : null);
  }

  importFile(sourceUri: string, path: string): Promise<void> {
    return cp(fileURLToPath(sourceUri), this.resolvePath(path));
  }

  async downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void> {
    const response = await this.network.fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    await createFile(this.resolvePath(path), Buffer.from(await response.arrayBuffer()));
  }

  async createUploadPart(path: string, mimeType: string): Promise<UploadPart> {
    const bytes = new Uint8Array(await readFile(this.resolvePath(path)));
    return new File([bytes], basename(path), { type: mimeType });
  }

  writeTemporaryText(chunks: Iterable<string> | AsyncIterable<string>): Promise<string> {
    return this.writeTemporaryFile(chunks, TEMPORARY_DIRECTORY);
  }

  async writeTemporaryFile(content: FileContent, subdirectory = 'cache'): Promise<string> {
    const absolutePath = join(this.directory, subdirectory, randomUUID());
    await createFile(absolutePath, content);
    return pathToFileURL(absolutePath).href;
  }

  deleteTemporaryFiles(): Promise<void> {
    return rm(join(this.directory, TEMPORARY_DIRECTORY), { recursive: true, force: true });
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return new Uint8Array(await readFile(fileURLToPath(uri)));
  }

  deleteFile(path: string): Promise<void> {
    return rm(this.resolvePath(path), { force: true });
  }

  deleteDirectory(path: string): Promise<void> {
    return rm(this.resolvePath(path), { recursive: true, force: true });
  }

  private resolvePath(path: string): string {
    return join(this.directory, 'documents', path);
  }
}

async function createFile(absolutePath: string, content: FileContent): Promise<void> {
  await mkdir(dirname(absolutePath), { recursive: true });
  await writeFile(absolutePath, content);
}
