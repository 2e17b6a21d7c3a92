import type { FieldTimes } from '../../db/schema/columns.js';
import type { ChangeContext } from './entity.js';

/**
 * Last write wins per field: keeps the edits that are no older than the field's last write, and
 * adds the row's new `fieldTimes`. A tie goes to this change, which arrived later.
 */
export function resolveFieldEdits<Edits extends object>(
  { changeTime }: ChangeContext,
  row: { fieldTimes: FieldTimes },
  edits: Edits,
): Partial<Edits> & { fieldTimes: FieldTimes } {
  const fieldTimes = { ...row.fieldTimes };
  const winningEdits: Partial<Edits> = {};
  for (const field in edits) {
    const isOutdated = changeTime.getTime() < (fieldTimes[field] ?? -Infinity);
    if (edits[field] === undefined || isOutdated) continue;
    winningEdits[field] = edits[field];
    fieldTimes[field] = changeTime.getTime();
  }
  return { ...winningEdits, fieldTimes };
}
