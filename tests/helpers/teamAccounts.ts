import { randomUUID } from 'node:crypto';

import axios, { type AxiosRequestConfig } from 'axios';

import type { AuthSession } from '@/api/types';

import type { Login } from './createShopAccount';

/** Sends one request to the real server in a session of its own, and resolves to the body. */
export async function requestAs<Body>(
  apiUrl: string,
  login: Login,
  config: AxiosRequestConfig,
): Promise<Body> {
  const http = axios.create({ baseURL: apiUrl, adapter: 'fetch' });
  const { data: session } = await http.post<AuthSession>('/auth/login', login);
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  const response = await http.request<Body>({ ...config, headers });
  await http.post('/auth/logout', { refreshToken: session.refreshToken });
  return response.data;
}

export async function createInviteCode(apiUrl: string, owner: Login): Promise<string> {
  const invite = await requestAs<{ code: string }>(apiUrl, owner, {
    method: 'POST',
    url: '/invites',
  });
  return invite.code;
}

/** Signs up "Jonas Berg" as staff of `owner`'s shop. */
export async function joinShop(apiUrl: string, owner: Login): Promise<Login> {
  const login = { email: `staff-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  await axios.post(
    `${apiUrl}/auth/signup`,
    { ...login, displayName: 'Jonas Berg' },
    { adapter: 'fetch' },
  );
  const data = { code: await createInviteCode(apiUrl, owner) };
  await requestAs(apiUrl, login, { method: 'POST', url: '/invites/accept', data });
  return login;
}
