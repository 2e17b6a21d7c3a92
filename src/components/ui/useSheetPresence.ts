import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { MOTION_DURATION_MS } from '@/constants/theme';

// The time between unmounting a Modal and the system having dismissed it.
const NATIVE_DISMISSAL_MS = 80;
const DISMISSAL_MS = MOTION_DURATION_MS + NATIVE_DISMISSAL_MS;

// iOS ignores a modal that is presented while another is being dismissed, so a sheet delays its
// presentation while this count is positive.
let closingSheetCount = 0;

/** Returns whether the sheet's Modal is mounted, which outlasts `isOpen` by the exit animation. */
export function useSheetPresence(isOpen: boolean, onClosed?: () => void): boolean {
  const [phase, setPhase] = useState<'closed' | 'mounted' | 'unmounting'>('closed');
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const isClosing = phase !== 'closed' && !isOpen;

  // A layout effect, so that it runs before the effect of a sheet that opens in the same commit.
  useLayoutEffect(() => {
    if (!isClosing) return;
    closingSheetCount += 1;
    const unmountTimer = setTimeout(() => setPhase('unmounting'), MOTION_DURATION_MS);
    const closeTimer = setTimeout(() => {
      setPhase('closed');
      notifyClosed();
    }, DISMISSAL_MS);
    return () => {
      closingSheetCount -= 1;
      clearTimeout(unmountTimer);
      clearTimeout(closeTimer);
    };
  }, [isClosing]);

  useEffect(() => {
    if (!isOpen) return;
    // The keyboard of a field behind the sheet would cover it.
    Keyboard.dismiss();
    const timer = setTimeout(() => setPhase('mounted'), closingSheetCount > 0 ? DISMISSAL_MS : 0);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return phase === 'mounted';
}
