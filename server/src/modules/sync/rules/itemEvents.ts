import { createHash } from 'node:crypto';
import { itemEvents, type items } from '../../../db/schema/index.js';
import type { ChangeContext } from '../entity.js';
import type { Row } from '../shopStore.js';

/** A name-based UUID, so that a change pushed again after a restore writes the same event. */
function createEventId(changeId: string, field: string): string {
  const digest = createHash('sha256').update(`${changeId}:${field}`).digest('hex');
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Adds an entry to the item's history for each tracked field whose value changed. */
export function recordItemEvents(
  { store, caller, changeId, changeTime }: ChangeContext,
  oldItem: Row<typeof items>,
  newItem: Row<typeof items>,
): void {
  for (const field of itemEvents.field.enumValues) {
    if (oldItem[field] === newItem[field]) continue;
    store.insert(itemEvents, {
      id: createEventId(changeId, field),
      itemId: newItem.id,
      field,
      oldValue: oldItem[field]?.toString(),
      newValue: newItem[field]?.toString(),
      memberId: caller.memberId,
      createdAt: changeTime,
    });
  }
}
