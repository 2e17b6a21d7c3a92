import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  changeRole,
  createInvite,
  listInvites,
  listMembers,
  removeMember,
  revokeInvite,
  signOutDevice,
} from '@/api/endpoints/team';
import type { Schemas } from '@/api/types';
import { listActiveMembers } from '@/db/queries/shop';
import { devices, members, type Member } from '@/db/schema';

import { useLocalQuery } from './useLocalQuery';
import { useServerMutation, useServerQuery } from './useServerQuery';
import { useMember } from './useShop';

export type Invite = Schemas['Invite'];
export type TeamMember = Schemas['TeamMember'];
export type SignedInDevice = Schemas['SignedInDevice'];

interface Team {
  members: TeamMember[];
  invites: Invite[];
}

/** The active members besides the signed-in one, from the device's copy; undefined until read. */
export function useOtherMembers(): Member[] | undefined {
  const { id: ownId } = useMember();
  const { data } = useLocalQuery({
    key: ['activeMembers'],
    tables: [members],
    query: listActiveMembers,
  });
  return data?.filter(({ id }) => id !== ownId);
}

export function useTeam(): UseQueryResult<Team> {
  return useServerQuery({
    key: 'team',
    tables: [members, devices],
    query: async (api) => {
      const [memberList, inviteList] = await Promise.all([listMembers(api), listInvites(api)]);
      return { ...memberList, ...inviteList };
    },
  });
}

export function useCreateInvite(): UseMutationResult<Invite, Error, void> {
  return useServerMutation(createInvite);
}

export function useRevokeInvite(): UseMutationResult<void, Error, string> {
  return useServerMutation(revokeInvite);
}

export function useChangeRole(): UseMutationResult<void, Error, Pick<Member, 'id' | 'role'>> {
  return useServerMutation(changeRole);
}

export function useRemoveMember(): UseMutationResult<void, Error, string> {
  return useServerMutation(removeMember);
}

export function useSignOutDevice(): UseMutationResult<void, Error, string> {
  return useServerMutation(signOutDevice);
}
