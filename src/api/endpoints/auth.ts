import type { ApiClient } from '../client';
import type { AuthSession, RequestBody } from '../types';

export function signUp(api: ApiClient, data: RequestBody<'/auth/signup'>): Promise<AuthSession> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/signup', data });
}

export function logIn(api: ApiClient, data: RequestBody<'/auth/login'>): Promise<AuthSession> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/login', data });
}

export function logOut(api: ApiClient, data: RequestBody<'/auth/logout'>): Promise<void> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/logout', data });
}
