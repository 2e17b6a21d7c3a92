import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, type SheetControlProps } from '@/components/ui';
import { useSignOut } from '@/hooks/useSignOut';

/** Tries a push before signing out, and asks again when changes remain unsynced. */
export function SignOutSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { pushAndCountUnsynced, signOut } = useSignOut();
  const push = useMutation({ mutationFn: pushAndCountUnsynced, networkMode: 'always' });
  const exit = useMutation({ mutationFn: signOut, networkMode: 'always' });
  const unsyncedCount = push.data ?? 0;
  const hasUnsyncedChanges = unsyncedCount > 0;

  const confirmSignOut = (): void => {
    if (hasUnsyncedChanges) return exit.mutate();
    push.mutate(undefined, {
      onSuccess: (remainingCount) => {
        if (remainingCount === 0) exit.mutate();
      },
    });
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={
        hasUnsyncedChanges
          ? t('auth.signOut.unsyncedTitle', { count: unsyncedCount })
          : t('auth.signOut.title')
      }
      message={t(hasUnsyncedChanges ? 'auth.signOut.unsyncedMessage' : 'auth.signOut.message')}
      confirmLabel={t(hasUnsyncedChanges ? 'auth.signOut.confirmUnsynced' : 'auth.signOut.action')}
      isDestructive={hasUnsyncedChanges}
      isLoading={push.isPending || exit.isPending}
      error={push.isError || exit.isError ? t('auth.signOut.failed') : undefined}
      onConfirm={confirmSignOut}
      onClose={() => {
        // Resetting drops the pending onSuccess, so cancelling during the push never signs out.
        if (push.isPending) push.reset();
        sheetProps.onClose();
      }}
      onClosed={() => {
        push.reset();
        exit.reset();
      }}
    />
  );
}
