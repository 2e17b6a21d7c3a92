import { z } from 'zod';
import { itemEvents, items } from '../../../db/schema/index.js';
import { field, LIMITS } from './fields.js';

const deletedAt = field.isoInstant.nullable();

const categoryFields = { name: field.name, parentId: field.id.nullable() };

export const categorySchema = z
  .object({ id: field.id, shopId: field.id, ...categoryFields, deletedAt })
  .meta({ id: 'Category' });

export const categoryCreateSchema = z
  .object(categoryFields)
  .partial({ parentId: true })
  .meta({ id: 'CategoryCreatePayload' });

export const categoryUpdateSchema = z
  .object(categoryFields)
  .partial()
  .meta({ id: 'CategoryUpdatePayload' });

const containerFields = {
  locationId: field.id,
  name: field.name,
  code: field.barcode,
};

export const containerSchema = z
  .object({ id: field.id, ...containerFields, deletedAt })
  .meta({ id: 'Container' });

export const containerCreateSchema = z
  .object(containerFields)
  .meta({ id: 'ContainerCreatePayload' });

export const containerUpdateSchema = z
  .object(containerFields)
  .partial()
  .meta({ id: 'ContainerUpdatePayload' });

const itemStatus = z.enum(items.status.enumValues);

const itemFields = {
  sku: field.name,
  barcode: field.barcode.nullable(),
  title: field.name,
  brand: field.shortText.nullable(),
  size: field.shortText.nullable(),
  condition: z.enum(items.condition.enumValues),
  categoryId: field.id.nullable(),
  locationId: field.id,
  containerId: field.id.nullable(),
  costCents: field.amountCents.nullable(),
  priceCents: field.amountCents.nullable(),
  consignorId: field.id.nullable(),
  commissionPct: field.percentage.nullable(),
  contractId: field.id.nullable(),
  status: itemStatus.exclude(['sold']),
  photoIds: z.array(field.id).max(LIMITS.itemPhotoCount),
  notes: field.longText,
  intakeDate: field.plainDate,
  removalReason: z.enum(items.removalReason.enumValues).nullable(),
  removedDate: field.plainDate.nullable(),
};

export const itemSchema = z
  .object({
    id: field.id,
    shopId: field.id,
    ...itemFields,
    status: itemStatus,
    soldByLineId: field.id.nullable(),
    reservedByDeviceId: field.id.nullable(),
    reservedUntil: field.isoInstant.nullable(),
    createdAt: field.isoInstant,
    createdBy: field.id,
    updatedAt: field.isoInstant,
    updatedBy: field.id,
    deletedAt,
  })
  .meta({ id: 'Item' });

export const itemCreateSchema = z
  .object({ ...itemFields, createdAt: field.instant })
  .partial()
  .extend({ sku: itemFields.sku, title: itemFields.title, locationId: itemFields.locationId })
  .meta({ id: 'ItemCreatePayload' });

export const itemUpdateSchema = z.object(itemFields).partial().meta({ id: 'ItemUpdatePayload' });

export const itemEventSchema = z
  .object({
    id: field.id,
    itemId: field.id,
    field: z.enum(itemEvents.field.enumValues),
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
    memberId: field.id,
    createdAt: field.isoInstant,
  })
  .meta({ id: 'ItemEvent' });

export const photoSchema = z
  .object({ id: field.id, itemId: field.id, storagePath: z.string() })
  .meta({ id: 'Photo' });
