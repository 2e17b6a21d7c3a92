import type { TestMember } from './accounts.js';
import { buildItem, buildLine, buildSale } from './changes.js';
import { pushAccepted, pushChange } from './sync.js';

/** Returns the id of the new item. */
export function pushItem(member: TestMember, fields = {}): Promise<string> {
  return pushAccepted(member, buildItem(member, fields));
}

/** Pushes a sale of one line, which is a custom line when `itemId` is null. */
export async function sellItem(
  member: TestMember,
  itemId: string | null,
  lineFields = {},
): Promise<{ line: ReturnType<typeof buildLine>; saleId: string; result: string }> {
  const line = buildLine(itemId, lineFields);
  const sale = buildSale(member, [line]);
  return { line, saleId: sale.entityId, result: await pushChange(member, sale) };
}
