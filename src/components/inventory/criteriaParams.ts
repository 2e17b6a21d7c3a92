import { z } from 'zod';

import type { ItemCriteria } from '@/db/search/criteria';

export const ITEM_STATUSES = [
  'in_stock',
  'reserved',
  'draft',
  'sold',
  'returned_to_consignor',
  'removed',
] as const;

export const ITEM_SORTS = [
  'newest',
  'priceAscending',
  'priceDescending',
  'longestInStock',
] as const;

export const NO_FILTERS = {
  status: undefined,
  categoryId: undefined,
  locationId: undefined,
  containerId: undefined,
  consignorId: undefined,
};

const idSchema = z.string().min(1).optional().catch(undefined);

// A route can be opened from a link, so an invalid parameter is ignored.
const paramsSchema = z.object({
  status: z.enum(ITEM_STATUSES).optional().catch(undefined),
  sort: z.enum(ITEM_SORTS).optional().catch(undefined),
  categoryId: idSchema,
  locationId: idSchema,
  containerId: idSchema,
  consignorId: idSchema,
}) satisfies z.ZodType<ItemCriteria>;

/** The filters and the sort, which are route parameters. */
export type CriteriaParams = z.output<typeof paramsSchema>;

export function parseCriteriaParams(params: unknown): CriteriaParams {
  return paramsSchema.parse(params);
}

export function countFilters(params: CriteriaParams): number {
  return Object.entries(params).filter(([name, value]) => name in NO_FILTERS && value !== undefined)
    .length;
}
