import { useState } from 'react';

import type { SheetControlProps } from './Sheet';

interface Disclosure {
  open: () => void;
  close: () => void;
  /** Spread onto any sheet. */
  sheetProps: SheetControlProps;
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close, sheetProps: { isOpen, onClose: close } };
}
