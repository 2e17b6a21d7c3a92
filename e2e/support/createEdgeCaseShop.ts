import { createCategory } from '@/db/mutations/categories';
import { createConsignor } from '@/db/mutations/consignors';
import { createContainer } from '@/db/mutations/containers';
import { createItem } from '@/db/mutations/items';
import { updateLocation } from '@/db/mutations/locations';
import type { Container, Item } from '@/db/schema';

import type { Login } from '../../tests/helpers/createShopAccount';
import { TestDevice } from '../../tests/helpers/TestDevice';
import { LONG_TITLE } from './longTitle';

interface EdgeCaseShop {
  login: Login;
  /** Costs 99,999.99, has no photo, and is in `container`. */
  item: Item;
  /** "Brass lamp", which has no price. */
  draft: Item;
  container: Container;
}

/** Creates a shop whose location, container, category, consignor and item have maximal names. */
export async function createEdgeCaseShop(apiUrl: string): Promise<EdgeCaseShop> {
  const device = new TestDevice(apiUrl);
  const createName = (prefix: string): string => `${prefix} ${LONG_TITLE}`.slice(0, 200);
  try {
    const login = await device.createShop();
    const locationId = (await device.listRows('locations'))[0]!.id;
    await device.mutate(updateLocation, { id: locationId, fields: { name: createName('Hall') } });
    const item = await device.mutate(createItem, {
      title: LONG_TITLE,
      priceCents: 9_999_999,
      containerId: await device.mutate(createContainer, { name: createName('Rail'), locationId }),
      categoryId: await device.mutate(createCategory, { name: createName('Silk'), parentId: null }),
      consignorId: await device.mutate(createConsignor, { name: createName('Anna') }),
      commissionPct: 40,
    });
    const draft = await device.mutate(createItem, { title: 'Brass lamp', status: 'draft' });
    await device.sync();
    return { login, item, draft, container: (await device.listRows('containers'))[0]! };
  } finally {
    await device.dispose();
  }
}
