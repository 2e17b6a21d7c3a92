import axios, { type AxiosRequestConfig } from 'axios';

import type { Transport } from '@/platform/transport';

import { ApiError, hasStatus, toApiError } from './ApiError';
import type { AuthSession } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

/** Requests resolve to the response body and reject with ApiError. */
export interface ApiClient {
  /** Sends the access token. A 401 gets one refresh and one retry. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
  requestAnonymously<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** For the WebSocket and file downloads. It may have expired. */
  getAccessToken(): string | undefined;
  /** Concurrent calls share one request. */
  refreshSession(): Promise<AuthSession>;
}

export interface ApiClientOptions {
  transport: Transport;
  getLanguage(): string;
  getSession(): AuthSession | null;
  saveSession(session: AuthSession): Promise<void>;
  onSessionExpired(): Promise<void>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, axiosDefaults } = options.transport;
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, ...axiosDefaults });
  let pendingRefresh: { refreshToken: string; result: Promise<AuthSession> } | undefined;

  async function send<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
    const headers = {
      ...config.headers,
      'Accept-Language': options.getLanguage(),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    };
    try {
      return (await http.request<Body>({ ...config, headers })).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** With `userId`, fails when another user has signed in since the request started. */
  function requireSession(userId?: string): AuthSession {
    const session = options.getSession();
    if (session && (userId === undefined || session.user.id === userId)) return session;
    throw new ApiError('unauthorized', 401, 'the session that made the request has ended');
  }

  function isCurrent(session: AuthSession): boolean {
    return options.getSession()?.refreshToken === session.refreshToken;
  }

  async function expireOn401<Body>(session: AuthSession, response: Promise<Body>): Promise<Body> {
    try {
      return await response;
    } catch (error) {
      if (hasStatus(error, 401) && isCurrent(session)) await options.onSessionExpired();
      throw error;
    }
  }

  async function rotateTokens(session: AuthSession): Promise<AuthSession> {
    const data = { refreshToken: session.refreshToken };
    const response = send<AuthSession>({ method: 'POST', url: '/auth/refresh', data });
    const refreshedSession = await expireOn401(session, response);
    if (isCurrent(session)) await options.saveSession(refreshedSession);
    return requireSession(session.user.id);
  }

  async function refreshSession(): Promise<AuthSession> {
    const session = requireSession();
    if (pendingRefresh?.refreshToken === session.refreshToken) return pendingRefresh.result;
    const result: Promise<AuthSession> = rotateTokens(session).finally(() => {
      if (pendingRefresh?.result === result) pendingRefresh = undefined;
    });
    pendingRefresh = { refreshToken: session.refreshToken, result };
    return result;
  }

  async function request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { accessToken, user } = requireSession();
    try {
      return await send<Body>(config, accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }
    // A concurrent request may have refreshed the tokens already.
    let session = requireSession(user.id);
    if (session.accessToken === accessToken) session = await refreshSession();
    return expireOn401(session, send<Body>(config, session.accessToken));
  }

  return {
    request,
    requestAnonymously: (config) => send(config),
    getAccessToken: () => options.getSession()?.accessToken,
    refreshSession,
  };
}
