import type { AgeBand } from '@/domain/statistics';
import { t } from '@/i18n';

export function formatAgeBand({ minDays, maxDays }: AgeBand): string {
  if (maxDays === null) return t('statistics.stock.over', { days: minDays - 1 });
  return minDays === 0
    ? t('statistics.stock.upTo', { days: maxDays })
    : t('statistics.stock.between', { minDays, maxDays });
}
