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

export function signInWithApple(
  api: ApiClient,
  data: RequestBody<'/auth/apple'>,
): Promise<AuthSession> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/apple', data });
}

export function sendResetCode(
  api: ApiClient,
  data: RequestBody<'/auth/password/forgot'>,
): Promise<void> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/password/forgot', data });
}

export function resetPassword(
  api: ApiClient,
  data: RequestBody<'/auth/password/reset'>,
): Promise<AuthSession> {
  return api.requestAnonymously({ method: 'POST', url: '/auth/password/reset', data });
}

export function changePassword(
  api: ApiClient,
  data: RequestBody<'/auth/password/change'>,
): Promise<void> {
  return api.request({ method: 'POST', url: '/auth/password/change', data });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', url: '/account' });
}
