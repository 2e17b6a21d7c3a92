import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { useDeferredAction } from './useDeferredAction';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the screen is left, by button or gesture, while `hasUnsavedChanges` is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const discardChanges = (): void => {
    if (blockedAction) deferAction(() => navigation.dispatch(blockedAction));
    setBlockedAction(null);
  };

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isDestructive
        isOpen={blockedAction !== null}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
        onClosed={runDeferredAction}
      />
    ),
  };
}
