import { z } from 'zod';

import { createNameSchema, createTextSchema } from '@/components/ui/fieldSchemas';
import { LIMITS } from '@/constants/limits';
import type { ConsignorFields } from '@/db/mutations/consignors';
import { parseIban } from '@/domain/iban';
import { t } from '@/i18n';

const PHONE_PATTERN = /^(?=.*\d)\(?\+?[\d\s()./\u2010-\u2013-]+$/;
/** Contact apps put these around a copied number. */
const DIRECTIONAL_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function createOptionalSchema(
  isValid: (text: string) => boolean,
  invalidMessage: string,
): z.ZodType<string | null, string> {
  return createTextSchema()
    .transform((text) => text.replace(DIRECTIONAL_MARKS, '').trim())
    .refine((text) => text === '' || isValid(text), invalidMessage)
    .transform((text) => text || null);
}

export function createConsignorSchema(): z.ZodType<
  ConsignorFields,
  Record<keyof ConsignorFields, string>
> {
  return z.object({
    name: createNameSchema(t('consignors.form.nameRequired')),
    phone: createOptionalSchema(
      (text) => PHONE_PATTERN.test(text),
      t('consignors.form.phoneInvalid'),
    ),
    email: createOptionalSchema(
      (text) => z.regexes.unicodeEmail.test(text),
      t('consignors.form.emailInvalid'),
    ),
    iban: createOptionalSchema(
      (text) => parseIban(text) !== null,
      t('consignors.form.ibanInvalid'),
    ).transform((text) => text && parseIban(text)),
    address: createTextSchema(LIMITS.maxNotesLength).transform((text) => text || null),
  });
}
