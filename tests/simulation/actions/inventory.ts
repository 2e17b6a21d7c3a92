import { eq, inArray } from 'drizzle-orm';

import { createCategory, deleteCategory, updateCategory } from '@/db/mutations/categories';
import { createContainer, deleteContainer, updateContainer } from '@/db/mutations/containers';
import type { ItemFields } from '@/db/mutations/itemFields';
import {
  createItem,
  createItems,
  deleteItem,
  moveItems,
  removeItems,
  restockItems,
  returnItems,
  updateItem,
} from '@/db/mutations/items';
import { createLocation, deleteLocation, updateLocation } from '@/db/mutations/locations';
import { reducePrices } from '@/db/mutations/prices';
import { updateShop } from '@/db/mutations/shop';
import { updateVatSettings } from '@/db/mutations/vat';
import { listCategories } from '@/db/queries/catalog';
import { listLocations } from '@/db/queries/device';
import { items } from '@/db/schema';
import { listSubtreeIds } from '@/domain/categoryTree';

import {
  createAmountCents,
  createPercentage,
  createText,
  NoRowError,
  pickId,
  pickOptionalId,
  type Action,
  type ActionContext,
} from './ActionContext';

export const isInStock = eq(items.status, 'in_stock');

async function createItemFields(context: ActionContext): Promise<ItemFields> {
  const { random } = context;
  const consignorId = await pickOptionalId(context, 'consignors');
  return {
    priceCents: createAmountCents(context),
    costCents: consignorId ? null : createAmountCents(context),
    consignorId,
    commissionPct: consignorId && random.nextBoolean(0.5) ? createPercentage(context) : null,
    // Few values, so that devices claim the same barcode.
    barcode: random.nextBoolean(0.3) ? `CODE-${random.nextInteger(1, 3)}` : null,
    categoryId: await pickOptionalId(context, 'categories'),
    containerId: await pickOptionalId(context, 'containers'),
  };
}

async function pickStockIds(context: ActionContext): Promise<{ itemIds: string[] }> {
  return { itemIds: [await pickId(context, 'items', isInStock)] };
}

export const INVENTORY_ACTIONS: Record<string, Action> = {
  createItem: {
    weight: 5,
    run: async (context) =>
      createItem(context, { ...(await createItemFields(context)), title: createText(context) }),
  },
  createDraft: { run: (context) => createItem(context, { title: createText(context) }) },
  importItems: {
    async run(context) {
      const fields = { ...(await createItemFields(context)), barcode: null };
      const newItems = [1, 2, 3].map(() => ({ ...fields, title: createText(context) }));
      await createItems(context, { items: newItems, isBulk: true });
    },
  },
  editItem: {
    weight: 5,
    async run(context) {
      const { commissionPct, ...fields } = await createItemFields(context);
      const entries = Object.entries({ ...fields, title: createText(context) });
      await updateItem(context, {
        id: await pickId(context, 'items'),
        fields: {
          ...Object.fromEntries(entries.filter(() => context.random.nextBoolean(0.3))),
          ...(commissionPct !== null && { consignorId: fields.consignorId, commissionPct }),
        },
      });
    },
  },
  moveItem: {
    async run(context) {
      const placement = { locationId: await pickId(context, 'locations'), containerId: null };
      await moveItems(context, { ...(await pickStockIds(context)), ...placement });
    },
  },
  reducePrice: {
    run: async (context) =>
      reducePrices(context, { ...(await pickStockIds(context)), percentage: 20 }),
  },
  removeItem: {
    run: async (context) =>
      removeItems(context, { ...(await pickStockIds(context)), reason: 'lost' }),
  },
  returnItem: { run: async (context) => returnItems(context, await pickStockIds(context)) },
  restockItem: {
    async run(context) {
      const isNotInStock = inArray(items.status, ['removed', 'returned_to_consignor', 'draft']);
      await restockItems(context, { itemIds: [await pickId(context, 'items', isNotInStock)] });
    },
  },
  deleteItem: { run: async (context) => deleteItem(context, await pickId(context, 'items')) },

  createCategory: {
    weight: 2,
    async run(context) {
      const parentId = await pickOptionalId(context, 'categories');
      await createCategory(context, { name: createText(context), parentId });
    },
  },
  moveCategory: {
    async run(context) {
      const id = await pickId(context, 'categories');
      const parentId = await pickId(context, 'categories');
      const isCycle = listSubtreeIds(await listCategories(context.db), id).includes(parentId);
      await updateCategory(context, { id, fields: { parentId: isCycle ? null : parentId } });
    },
  },
  deleteCategory: {
    run: async (context) => deleteCategory(context, await pickId(context, 'categories')),
  },

  createContainer: {
    weight: 2,
    async run(context) {
      const locationId = await pickId(context, 'locations');
      await createContainer(context, { name: createText(context), locationId });
    },
  },
  moveContainer: {
    async run(context) {
      const fields = { locationId: await pickId(context, 'locations') };
      await updateContainer(context, { id: await pickId(context, 'containers'), fields });
    },
  },
  deleteContainer: {
    run: async (context) => deleteContainer(context, await pickId(context, 'containers')),
  },

  createLocation: {
    run: (context) =>
      createLocation(context, {
        name: createText(context),
        address: createText(context),
        latitude: null,
        longitude: null,
      }),
  },
  editLocation: {
    async run(context) {
      const fields = { address: createText(context) };
      await updateLocation(context, { id: await pickId(context, 'locations'), fields });
    },
  },
  deleteLocation: {
    async run(context) {
      if ((await listLocations(context.db)).length < 2) throw new NoRowError('no second location');
      await deleteLocation(context, await pickId(context, 'locations'));
    },
  },

  editShop: {
    run: (context) => updateShop(context, { defaultCommissionPct: createPercentage(context) }),
  },
  editVat: {
    run: (context) =>
      updateVatSettings(context, {
        vatScheme: context.random.pickElement(['none', 'standard', 'margin'] as const),
        vatRatePct: context.random.pickElement([5.5, 20]),
      }),
  },
};
