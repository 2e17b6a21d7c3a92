import type { z } from 'zod';
import type { locations, members, shops } from '../../db/schema/index.js';
import { locationSchema, memberSchema, shopSchema } from './schemas/shops.js';

/** The shop fields that a staff device receives as null. */
export const OWNER_ONLY_SHOP_FIELDS = { contractTerms: null, iban: null, bic: null };

/** Serializes instants, and drops the columns that `schema` does not list. */
function toWireRow<Schema extends z.ZodObject>(schema: Schema, row: object): z.output<Schema> {
  return schema.parse(JSON.parse(JSON.stringify(row)));
}

export function toWireShop(
  shop: typeof shops.$inferSelect,
  role: (typeof members.$inferSelect)['role'],
): z.output<typeof shopSchema> {
  return toWireRow(shopSchema, role === 'owner' ? shop : { ...shop, ...OWNER_ONLY_SHOP_FIELDS });
}

export function toWireMember(member: typeof members.$inferSelect): z.output<typeof memberSchema> {
  return toWireRow(memberSchema, member);
}

export function toWireLocation(
  location: typeof locations.$inferSelect,
): z.output<typeof locationSchema> {
  return toWireRow(locationSchema, location);
}
