import { items, locations, sales, shops } from '../../../db/schema/index.js';
import { defineEntity } from '../entity.js';
import { resolveFieldEdits } from '../fieldEdits.js';
import { ChangeRejection } from '../outcomes.js';
import { restoreReference } from '../rules/references.js';
import { shopUpdateSchema } from '../schemas/shops.js';

export const shopEntity = defineEntity({
  table: shops,
  access: 'owner',
  update: {
    payloadSchema: shopUpdateSchema,
    async apply(context, shop, payload) {
      const { store } = context;
      if (shop.plan === 'single' && payload.primaryLocationId === null) {
        throw new ChangeRejection('plan_limit', 'The single plan requires a primaryLocationId');
      }
      const { currency = shop.currency, fractionDigits = shop.fractionDigits, ...rest } = payload;
      const isCurrencyEdited = currency !== shop.currency || fractionDigits !== shop.fractionDigits;
      const isCurrencyRefused =
        isCurrencyEdited && ((await store.hasRow(items, {})) || (await store.hasRow(sales, {})));

      const edits = resolveFieldEdits(context, shop, isCurrencyRefused ? rest : payload);
      await restoreReference(store, locations, edits.primaryLocationId);
      store.update(shops, shop.id, edits);
      return isCurrencyRefused ? 'currency_fixed' : undefined;
    },
  },
});
