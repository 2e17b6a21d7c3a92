import { z } from 'zod';

import { createPercentageSchema, createTextSchema } from '@/components/ui/fieldSchemas';
import { LIMITS } from '@/constants/limits';
import type { DraftInput } from '@/db/mutations/contracts';
import { MAX_DURATION_DAYS, UNSOLD_RULES } from '@/domain/contract';
import { parsePercentage } from '@/domain/money';
import { isValidReduction } from '@/domain/priceReduction';
import { t } from '@/i18n';

type DraftValues = Required<Omit<DraftInput, 'itemIds'>>;
type DraftFormValues = Omit<DraftValues, 'commissionPct' | 'durationDays'> & {
  commissionPct: string;
  durationDays: string;
};

export function createDraftSchema(): z.ZodType<DraftValues, DraftFormValues> {
  const durationMessage = t('contracts.form.durationInvalid', { limit: MAX_DURATION_DAYS });
  return z.object({
    commissionPct: createPercentageSchema(),
    durationDays: z
      .string()
      .trim()
      .regex(/^\d+$/, durationMessage)
      .transform(Number)
      .pipe(
        z.number(durationMessage).min(1, durationMessage).max(MAX_DURATION_DAYS, durationMessage),
      ),
    unsoldRule: z.enum(UNSOLD_RULES),
    overridesItemCommissions: z.boolean(),
  });
}

export function createTermsSchema(): z.ZodObject<{ terms: z.ZodString }> {
  return z.object({
    terms: createTextSchema(LIMITS.maxNotesLength).min(1, t('contracts.terms.required')),
  });
}

/** Returns null unless `text` is a percentage above 0 and below 100. */
export function parseReductionPct(text: string): number | null {
  const percentage = parsePercentage(text);
  return percentage !== null && isValidReduction(percentage) ? percentage : null;
}
