import { createContext, use, type ReactNode } from 'react';

import type { Db } from '@/db/localDatabase';
import { findDeviceContext, listLocations, resolveLocationId } from '@/db/queries/device';
import { deviceSettings, locations, members, shops, type Member, type Shop } from '@/db/schema';
import { useLocalQuery } from '@/hooks/useLocalQuery';

interface ShopContextValue {
  shop: Shop;
  member: Member;
  locationId: string | null;
}

interface ShopProviderProps {
  fallback: ReactNode;
  children: ReactNode;
}

const ShopContext = createContext<ShopContextValue | null>(null);

async function findShopContextValue(db: Db): Promise<ShopContextValue | null> {
  const deviceContext = await findDeviceContext(db);
  if (!deviceContext) return null;
  const { shop, member, settings } = deviceContext;
  const locationId = resolveLocationId(settings.locationId, await listLocations(db));
  return { shop, member, locationId };
}

/** Renders `children` once the shop and member rows are loaded, so that hooks can rely on them. */
export function ShopProvider({ fallback, children }: ShopProviderProps): ReactNode {
  const { data, error } = useLocalQuery({
    key: ['shopContext'],
    tables: [shops, members, locations, deviceSettings],
    query: findShopContextValue,
  });
  if (data) return <ShopContext value={data}>{children}</ShopContext>;
  if (error) throw error;
  return fallback;
}

export function useShopContext(): ShopContextValue {
  const value = use(ShopContext);
  if (!value) throw new Error('useShopContext needs an enclosing ShopProvider');
  return value;
}
