import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { ConfirmSheet, useToast } from '@/components/ui';
import { useAuthErrorMessage } from '@/hooks/useAuthErrorMessage';

interface RequestSheetProps<Input> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onClosed' | 'isLoading' | 'error'
> {
  mutation: UseMutationResult<unknown, Error, Input>;
  input: NoInfer<Input>;
  successMessage?: string;
}

/** Asks before a server request, shows its failure, and closes when it succeeds. */
export function RequestSheet<Input>({
  mutation,
  input,
  successMessage,
  ...sheetProps
}: RequestSheetProps<Input>): ReactElement {
  const showToast = useToast();
  const getErrorMessage = useAuthErrorMessage();
  const onSuccess = (): void => {
    sheetProps.onClose();
    if (successMessage) showToast(successMessage);
  };
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(input, { onSuccess })}
      onClosed={mutation.reset}
    />
  );
}
