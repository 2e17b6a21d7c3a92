import type { StatusTone } from '@/components/ui';
import type { CountOutcome } from '@/db/schema';

export const OUTCOME_TONES: Record<CountOutcome, StatusTone> = {
  found: 'success',
  missing: 'danger',
  misplaced: 'warning',
  unknown: 'neutral',
};
