import type { ChangeContext } from './entity.js';

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the date of `instant` in `timeZone` as YYYY-MM-DD, which is the Swedish format. */
export function getBusinessDate(instant: Date, timeZone: string): string {
  const format = formatByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formatByTimeZone.set(timeZone, format);
  return format.format(instant);
}

/** The fields that say who made a record and when, with defaults for what the payload omits. */
export function getRecordFields(
  { entityId, caller, shop, changeTime }: ChangeContext,
  { createdAt = changeTime, businessDate }: { createdAt?: Date; businessDate?: string },
): { id: string; memberId: string; createdAt: Date; businessDate: string } {
  return {
    id: entityId,
    memberId: caller.memberId,
    createdAt,
    businessDate: businessDate ?? getBusinessDate(createdAt, shop.timeZone),
  };
}
