import { useState } from 'react';

import type { SheetControlProps } from '@/components/ui';

interface TargetSheet<Target> {
  /** Undefined before the first opening; kept while the sheet closes. */
  target: Target | undefined;
  /** Differs for each opening. As the sheet's `key`, it resets the sheet's form. */
  key: number;
  open: (target: Target) => void;
  sheetProps: SheetControlProps;
}

/** Like `useDisclosure`, for a sheet that is opened for a particular row or value. */
export function useTargetSheet<Target>(): TargetSheet<Target> {
  const [{ target, key }, setOpening] = useState<{ target?: Target; key: number }>({ key: 0 });
  const [isOpen, setIsOpen] = useState(false);
  return {
    target,
    key,
    open(nextTarget) {
      setOpening({ target: nextTarget, key: key + 1 });
      setIsOpen(true);
    },
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
