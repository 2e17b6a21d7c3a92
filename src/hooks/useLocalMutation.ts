import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import type { Mutation } from '@/db/mutations/context';

export { AccessDeniedError, LimitExceededError, RowNotFoundError } from '@/db/errors';

/** What `useLocalMutation` returns for the mutation function `Fn`. */
export type LocalMutationResult<Fn> =
  Fn extends Mutation<infer Input, infer Result> ? UseMutationResult<Result, Error, Input> : never;

/** Runs `mutation` in one durable transaction. Queries and the sync follow by themselves. */
export function useLocalMutation<Result, Input = void>(
  mutation: Mutation<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const { mutate } = useSession();
  return useMutation({
    mutationFn: (input: Input) => mutate((context) => mutation(context, input)),
  });
}
