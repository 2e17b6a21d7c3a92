import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { PlatformAdapters } from '@/platform/adapters';

const PlatformContext = createContext<PlatformAdapters | null>(null);

interface PlatformProviderProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

export function PlatformProvider({ adapters, children }: PlatformProviderProps): ReactElement {
  return <PlatformContext value={adapters}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformAdapters {
  const adapters = useContext(PlatformContext);
  if (!adapters) throw new Error('usePlatform was called outside PlatformProvider');
  return adapters;
}
