import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { useSession } from '@/components/providers/SessionProvider';
import {
  getEditableItem,
  getNewItemDefaults,
  type NewItemDefaults,
  type NewItemSource,
} from '@/db/queries/itemEditor';
import { items, type Item } from '@/db/schema';

import { useGetPrefilledCommission } from './useConsignors';
import { useShop } from './useShop';

// A form starts from the first result that it gets, so none may come from an earlier visit.
const UNCACHED = { gcTime: 0, staleTime: Infinity };

export function useEditableItem(id: string): UseQueryResult<Item | null> {
  const { db } = useSession().database;
  const shop = useShop();
  return useQuery({
    ...UNCACHED,
    queryKey: ['editableItem', id],
    queryFn: () => getEditableItem(db, shop, id),
    meta: { tableNames: [getTableName(items)] },
  });
}

export function useNewItemDefaults(
  source: NewItemSource & { consignorId?: string },
): UseQueryResult<NewItemDefaults> {
  const { db } = useSession().database;
  const shop = useShop();
  const getCommission = useGetPrefilledCommission();
  const { consignorId } = source;
  return useQuery({
    ...UNCACHED,
    queryKey: ['newItemDefaults', source],
    async queryFn() {
      const defaults = await getNewItemDefaults(db, shop, source);
      if (!consignorId) return defaults;
      const commissionPct = await getCommission(consignorId);
      return { ...defaults, fields: { ...defaults.fields, consignorId, commissionPct } };
    },
  });
}
