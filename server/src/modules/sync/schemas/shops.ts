import { z } from 'zod';
import { members, shops, VAT_SCHEMES } from '../../../db/schema/index.js';
import { field } from './fields.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const shopSettingsFields = {
  name: field.name,
  currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
  fractionDigits: z.int().min(0).max(4),
  timeZone: field.name.refine(isTimeZone, 'must be an IANA time zone'),
  defaultCommissionPct: field.percentage,
  skuPrefix: z.string().regex(/^[A-Z]{2,4}$/, 'must be 2 to 4 capital letters'),
  address: field.longText,
  taxNumber: field.shortText,
  contractTerms: field.longText.nullable(),
  iban: field.shortText.nullable(),
  bic: field.shortText.nullable(),
  vatScheme: z.enum(VAT_SCHEMES),
  vatRatePct: field.percentage,
  primaryLocationId: field.id.nullable(),
};

export const shopSchema = z
  .object({
    id: field.id,
    ...shopSettingsFields,
    plan: z.enum(shops.plan.enumValues),
    trialEndsAt: field.isoInstant,
    planChangedAt: field.isoInstant.nullable(),
    deletionScheduledAt: field.isoInstant.nullable(),
    createdAt: field.isoInstant,
  })
  .meta({ id: 'Shop' });

export const shopUpdateSchema = z
  .object(shopSettingsFields)
  .partial()
  .meta({ id: 'ShopUpdatePayload' });

export const memberSchema = z
  .object({
    id: field.id,
    shopId: field.id,
    userId: field.id,
    role: z.enum(members.role.enumValues),
    displayName: z.string(),
    active: z.boolean(),
    removedAt: field.isoInstant.nullable(),
    isReadOnly: z.boolean(),
  })
  .meta({ id: 'Member' });

export const deviceSchema = z
  .object({ id: field.id, memberId: field.id, registerCode: z.string(), name: z.string() })
  .meta({ id: 'Device' });

export const locationFields = {
  name: field.name,
  address: field.longText,
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
};

export const locationSchema = z
  .object({
    id: field.id,
    shopId: field.id,
    ...locationFields,
    deletedAt: field.isoInstant.nullable(),
  })
  .meta({ id: 'Location' });

export const locationCreateSchema = z
  .object(locationFields)
  .partial({ address: true, latitude: true, longitude: true })
  .meta({ id: 'LocationCreatePayload' });

export const locationUpdateSchema = z
  .object(locationFields)
  .partial()
  .meta({ id: 'LocationUpdatePayload' });
