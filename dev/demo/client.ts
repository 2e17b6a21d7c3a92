import axios, { type AxiosInstance, isAxiosError } from 'axios';

import type { ChangeInput, RequestBody, ResponseBody } from '@/api/types';
import type { paths } from '@/api/schema';
import { LIMITS } from '@/constants/limits';

export type DemoChange = ChangeInput & { id: string; createdAt: string };

/** One member's access to the public API. */
export class DemoClient {
  private readonly http: AxiosInstance;

  constructor(apiUrl: string) {
    this.http = axios.create({ baseURL: apiUrl, adapter: 'fetch' });
  }

  setAccessToken(accessToken: string): void {
    this.http.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  }

  async post<Path extends keyof paths>(
    path: Path,
    body?: RequestBody<Path>,
  ): Promise<ResponseBody<Path>> {
    try {
      return (await this.http.post<ResponseBody<Path>>(path, body)).data;
    } catch (error) {
      throw describeFailure(path, error);
    }
  }

  /** Resolves to null when the server does not know the login. */
  async logIn(body: RequestBody<'/auth/login'>): Promise<ResponseBody<'/auth/login'> | null> {
    const response = await this.http.post<ResponseBody<'/auth/login'>>('/auth/login', body, {
      validateStatus: (status) => status === 200 || status === 401,
    });
    return response.status === 200 ? response.data : null;
  }

  async pullPage(since?: string): Promise<ResponseBody<'/sync/pull', 'get'>> {
    return (
      await this.http.get<ResponseBody<'/sync/pull', 'get'>>('/sync/pull', { params: { since } })
    ).data;
  }

  /** Pushes `changes` in order, and throws on the first rejected one. */
  async pushChanges(deviceId: string, changes: DemoChange[]): Promise<void> {
    for (let index = 0; index < changes.length; index += LIMITS.maxPushChangeCount) {
      const batch = changes.slice(index, index + LIMITS.maxPushChangeCount);
      const { results } = await this.post('/sync/push', { deviceId, changes: batch });
      const rejection = results.find((result) => result.outcome === 'rejected');
      if (rejection) {
        const change = batch.find(({ id }) => id === rejection.changeId);
        throw new Error(
          `the server rejected a demo change: ${JSON.stringify({ rejection, change })}`,
        );
      }
    }
  }

  async hasPhoto(photoId: string): Promise<boolean> {
    const response = await this.http.get(`/photos/${photoId}`, {
      params: { size: 'thumbnail' },
      validateStatus: (status) => status === 200 || status === 404,
    });
    return response.status === 200;
  }

  async uploadPhoto({ id, itemId }: { id: string; itemId: string }, jpeg: Buffer): Promise<void> {
    const form = new FormData();
    form.append('id', id);
    form.append('itemId', itemId);
    form.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), `${id}.jpg`);
    try {
      await this.http.post('/photos', form);
    } catch (error) {
      throw describeFailure('/photos', error);
    }
  }
}

function describeFailure(path: string, error: unknown): unknown {
  if (!isAxiosError(error) || !error.response) return error;
  return new Error(
    `POST ${path} answered ${error.response.status}: ${JSON.stringify(error.response.data)}`,
  );
}
