import type { ApiClient } from '../client';
import type { RequestBody, ResponseBody, Schemas } from '../types';

export function listMembers(api: ApiClient): Promise<ResponseBody<'/members', 'get'>> {
  return api.request({ url: '/members' });
}

export function changeRole(
  api: ApiClient,
  { id, role }: Pick<Schemas['Member'], 'id' | 'role'>,
): Promise<void> {
  return api.request({ method: 'PATCH', url: `/members/${id}`, data: { role } });
}

export function removeMember(api: ApiClient, memberId: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/members/${memberId}` });
}

export function listInvites(api: ApiClient): Promise<ResponseBody<'/invites', 'get'>> {
  return api.request({ url: '/invites' });
}

export function createInvite(api: ApiClient): Promise<Schemas['Invite']> {
  return api.request({ method: 'POST', url: '/invites' });
}

export function revokeInvite(api: ApiClient, inviteId: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/invites/${inviteId}` });
}

export function acceptInvite(
  api: ApiClient,
  data: RequestBody<'/invites/accept'>,
): Promise<ResponseBody<'/invites/accept'>> {
  return api.request({ method: 'POST', url: '/invites/accept', data });
}

export function signOutDevice(api: ApiClient, sessionId: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/sessions/${sessionId}` });
}
