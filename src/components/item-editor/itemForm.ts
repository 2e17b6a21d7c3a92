import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  createMoneySchema,
  createNameSchema,
  createOptionalMoneySchema,
  createPercentageSchema,
  createTextSchema,
} from '@/components/ui/fieldSchemas';
import { LIMITS } from '@/constants/limits';
import type { NewItem } from '@/db/mutations/items';
import type { Item } from '@/db/schema';
import type { Formatters } from '@/hooks/useFormatters';
import type { EditorPhoto } from '@/hooks/useSaveItem';
import { t } from '@/i18n';

export const CONDITIONS = ['new', 'excellent', 'good', 'fair'] as const;

/** The form's state, with text as it was typed. */
export interface ItemFormValues extends Pick<
  Item,
  'condition' | 'categoryId' | 'locationId' | 'containerId' | 'consignorId'
> {
  title: string;
  price: string;
  cost: string;
  commission: string;
  barcode: string;
  brand: string;
  size: string;
  notes: string;
  photos: EditorPhoto[];
}

export interface ParsedItemForm {
  fields: NewItem;
  photos: EditorPhoto[];
}

export type ItemFormState = UseFormReturn<ItemFormValues, unknown, ParsedItemForm>;

export function createFormValues(
  item: Partial<Item> & Pick<Item, 'locationId'>,
  { formatMoneyInput, formatPercentageInput }: Formatters,
): ItemFormValues {
  const { priceCents = null, costCents = null, commissionPct = null } = item;
  return {
    title: item.title ?? '',
    price: priceCents === null ? '' : formatMoneyInput(priceCents),
    cost: costCents === null ? '' : formatMoneyInput(costCents),
    condition: item.condition ?? 'good',
    consignorId: item.consignorId ?? null,
    commission: commissionPct === null ? '' : formatPercentageInput(commissionPct),
    categoryId: item.categoryId ?? null,
    locationId: item.locationId,
    containerId: item.containerId ?? null,
    barcode: item.barcode ?? '',
    brand: item.brand ?? '',
    size: item.size ?? '',
    notes: item.notes ?? '',
    photos: (item.photoIds ?? []).map((id) => ({ id })),
  };
}

/** The empty form that follows "Save, add next". */
export function createNextFormValues(
  { categoryId, locationId, containerId, consignorId, commission }: ItemFormValues,
  formatters: Formatters,
): ItemFormValues {
  const keptFields = { categoryId, locationId, containerId, consignorId };
  return { ...createFormValues(keptFields, formatters), commission };
}

function createOptionalTextSchema(maxLength?: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export function createItemSchema(
  formatters: Formatters,
  { needsPrice, hasCommission }: { needsPrice: boolean; hasCommission: boolean },
): z.ZodType<ParsedItemForm, ItemFormValues> {
  const optionalId = z.string().nullable();
  return z
    .object({
      title: createNameSchema(t('itemEditor.titleRequired')),
      price: needsPrice
        ? createMoneySchema(formatters, t('itemEditor.priceRequired'))
        : createOptionalMoneySchema(formatters),
      cost: createOptionalMoneySchema(formatters),
      condition: z.enum(CONDITIONS),
      consignorId: optionalId,
      commission: hasCommission ? createPercentageSchema() : z.string().transform(() => null),
      categoryId: optionalId,
      locationId: z.string(),
      containerId: optionalId,
      barcode: createOptionalTextSchema(LIMITS.maxBarcodeLength),
      brand: createOptionalTextSchema(),
      size: createOptionalTextSchema(),
      notes: createTextSchema(LIMITS.maxNotesLength),
      photos: z.array(z.object({ id: z.string(), temporaryUri: z.string().optional() })),
    })
    .transform(({ price, cost, commission, photos, ...fields }) => ({
      photos,
      fields: {
        ...fields,
        priceCents: price,
        costCents: cost,
        commissionPct: commission,
        photoIds: photos.map(({ id }) => id),
      },
    }));
}
