import { useRef } from 'react';

interface DeferredAction {
  deferAction: (action: () => void) => void;
  runDeferredAction: () => void;
}

/** Holds an action chosen in a sheet until that sheet's `onClosed`. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    deferAction: (action) => {
      actionRef.current = action;
    },
    runDeferredAction: () => {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
