import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/components/providers/SessionProvider';
import type { Mutation } from '@/db/mutations/context';

export { AccessDeniedError, LimitExceededError, RowNotFoundError } from '@/db/errors';

/** Runs `mutation` in one durable transaction. Queries and the sync follow by themselves. */
export function useLocalMutation<Result, Input = void>(
  mutation: Mutation<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const { mutate } = useSession();
  return useMutation({
    mutationFn: (input: Input) => mutate((context) => mutation(context, input)),
  });
}
