import type { Schemas } from '@/api/types';
import { formatSku } from '@/domain/numbers';

import { generateCatalog } from './catalog';
import { generateConsignors } from './consignors';
import {
  compareByCreation,
  createContext,
  createRegisterCounter,
  type GeneratorOptions,
  SHOP_SETTINGS,
} from './context';
import { generateContracts, planIntakes } from './contracts';
import { generateItemEvents } from './itemEvents';
import type { StockEntry } from './items';
import { generateAdjustments, generatePayouts } from './payouts';
import { assignPhotos, type PhotoPlan } from './photos';
import { generateRefunds } from './refunds';
import { generateRegisterClosings, type RegisterRows } from './registerClosings';
import { generateSales } from './sales';
import { scheduleSales } from './schedule';
import { generateBaskets, generateUnsoldStock } from './stock';

/** The rows as a pull returns them once the whole history is pushed, each table oldest first. */
export interface ShopRows extends RegisterRows {
  categories: Schemas['Category'][];
  containers: Schemas['Container'][];
  consignors: Schemas['Consignor'][];
  items: Schemas['Item'][];
  itemEvents: Schemas['ItemEvent'][];
  contracts: Schemas['Contract'][];
  sales: Schemas['Sale'][];
  saleLines: Schemas['SaleLine'][];
  refunds: Schemas['Refund'][];
  refundLines: Schemas['RefundLine'][];
  consignorAdjustments: Schemas['ConsignorAdjustment'][];
  payouts: Schemas['Payout'][];
}

export interface ShopHistory {
  rows: ShopRows;
  photos: PhotoPlan[];
}

function assignSkus(stock: StockEntry[]): void {
  const getNextSequence = createRegisterCounter();
  for (const {
    item,
    register: { registerCode },
  } of stock) {
    item.sku = formatSku(SHOP_SETTINGS.skuPrefix, registerCode, getNextSequence(registerCode));
  }
}

/** Generates a year of a shop's records. The same options always give the same result. */
export function generateShopHistory(options: GeneratorOptions): ShopHistory {
  const context = createContext(options);
  const catalog = generateCatalog(context);
  const consignors = generateConsignors(context);
  const intakes = planIntakes(context, consignors);

  const baskets = generateBaskets(context, catalog, intakes, scheduleSales(context));
  const unsoldStock = generateUnsoldStock(context, catalog, intakes);
  const stock = [...baskets.flatMap((basket) => basket.entries), ...unsoldStock].sort(
    (first, second) => compareByCreation(first.item, second.item),
  );
  assignSkus(stock);
  const items = stock.map(({ item }) => item);
  const itemEvents = generateItemEvents(
    context,
    unsoldStock.map(({ item }) => item),
  );

  const sales = generateSales(context, baskets);
  const saleLines = sales.flatMap(({ lines }) => lines);
  const refunds = generateRefunds(context, sales, items);
  const adjustments = generateAdjustments(context, consignors);
  const photos = assignPhotos(context, stock, saleLines);

  const rows = {
    categories: catalog.categories,
    containers: catalog.containers,
    consignors,
    items,
    itemEvents: itemEvents.sort(compareByCreation),
    contracts: generateContracts(context, stock),
    sales: sales.map(({ sale }) => sale),
    saleLines,
    refunds: refunds.map(({ refund }) => refund),
    refundLines: refunds.map(({ line }) => line),
    consignorAdjustments: adjustments,
    payouts: generatePayouts(context, { consignors, saleLines, refunds, adjustments }),
  };
  return { photos, rows: { ...rows, ...generateRegisterClosings(context, rows) } };
}
