import type { Files } from '@/platform/files';

// Files are entries of the Cache API, which survives a reload. URIs are object URLs.
const objectUrls = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('documents');
}

function getCacheKey(path: string): string {
  return new URL(`/documents/${path}`, window.location.origin).href;
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(getCacheKey(path)))?.blob();
}

async function downloadFile(url: string, path: string, headers?: HeadersInit): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  await (await openCache()).put(getCacheKey(path), new Response(await response.blob()));
  objectUrls.delete(path);
}

export const browserFiles: Files = {
  async getUri(path) {
    const blob = await readBlob(path);
    if (!blob) return null;
    const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, uri);
    return uri;
  },

  importFile: downloadFile,
  downloadFile,

  async createUploadPart(path, mimeType) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`file at path "${path}" does not exist`);
    return new File([blob], path.slice(path.lastIndexOf('/') + 1), { type: mimeType });
  },

  async writeTemporaryText(chunks) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    return URL.createObjectURL(new Blob(parts));
  },

  // Temporary files are blobs in the page's memory.
  deleteTemporaryFiles: () => Promise.resolve(),

  async readBytes(uri) {
    return new Uint8Array(await (await fetch(uri)).arrayBuffer());
  },

  async deleteFile(path) {
    await (await openCache()).delete(getCacheKey(path));
  },

  async deleteDirectory(path) {
    const cache = await openCache();
    const prefix = getCacheKey(path).replace(/\/?$/, '/');
    const requests = (await cache.keys()).filter((request) => request.url.startsWith(prefix));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};
