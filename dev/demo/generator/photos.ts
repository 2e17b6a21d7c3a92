import type { Schemas } from '@/api/types';

import type { GeneratorContext } from './context';
import type { StockEntry } from './items';
import { FEATURED_ITEMS } from './products/featured';

const RECENT_INTAKE_DAY_COUNT = 21;
const RECENT_SALE_DAY_COUNT = 4;
const FEATURED_TITLES = new Set(FEATURED_ITEMS.map(({ fields }) => fields.title));

export interface PhotoPlan {
  id: string;
  itemId: string;
  icon: string;
  hueRotationDegrees: number;
  /** 0 for the cover. */
  photoIndex: number;
}

/** Plans the uploads: the photos that the featured items list, and a cover for recent items. */
function planUploads(
  context: GeneratorContext,
  stock: StockEntry[],
  saleLines: Schemas['SaleLine'][],
): PhotoPlan[] {
  const recentLines = saleLines.filter(
    (line) => line.businessDate >= context.getDateBefore(RECENT_SALE_DAY_COUNT),
  );
  const recentlySoldItemIds = new Set(recentLines.map((line) => line.itemId));

  return stock.flatMap(({ item, icon, hueRotationDegrees }) => {
    const isRecent =
      item.status === 'in_stock' ||
      item.intakeDate >= context.getDateBefore(RECENT_INTAKE_DAY_COUNT) ||
      recentlySoldItemIds.has(item.id);
    const isOfFeaturedIntake = item.intakeDate === context.getDateBefore(1);
    if (isRecent && !isOfFeaturedIntake) item.photoIds = [context.random.nextUuid()];
    return item.photoIds.map((id, photoIndex) => ({
      id,
      itemId: item.id,
      icon,
      hueRotationDegrees,
      photoIndex,
    }));
  });
}

/** Sets each item's `photoIds`. One without an upload reuses the cover of a similar item. */
export function assignPhotos(
  context: GeneratorContext,
  stock: StockEntry[],
  saleLines: Schemas['SaleLine'][],
): PhotoPlan[] {
  const photos = planUploads(context, stock, saleLines);
  const coverIds = new Map<string, string>();
  for (const { id, icon, hueRotationDegrees, photoIndex } of photos) {
    if (photoIndex === 0) coverIds.set(icon, id).set(`${icon}:${hueRotationDegrees}`, id);
  }
  for (const { item, icon, hueRotationDegrees } of stock) {
    if (item.photoIds.length > 0 || FEATURED_TITLES.has(item.title)) continue;
    const coverId = coverIds.get(`${icon}:${hueRotationDegrees}`) ?? coverIds.get(icon);
    if (coverId) item.photoIds = [coverId];
  }
  return photos;
}
