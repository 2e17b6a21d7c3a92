import { and, asc, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Db } from '../localDatabase';
import { items, photoFiles } from '../schema';

export interface PendingUpload {
  id: string;
  itemId: string;
  attempts: number;
}

const isListedByItem = and(
  eq(items.id, photoFiles.itemId),
  isNull(items.deletedAt),
  sql`instr(${items.photoIds}, ${photoFiles.id}) > 0`,
);

/** Those with the fewest failures come first, so a refused photo does not delay the others. */
export function listPendingUploads(db: Db): Promise<PendingUpload[]> {
  return db
    .select({ id: photoFiles.id, itemId: items.id, attempts: photoFiles.attempts })
    .from(photoFiles)
    .crossJoin(items)
    .where(and(eq(photoFiles.uploaded, false), isListedByItem))
    .orderBy(asc(photoFiles.attempts));
}

/** The photos whose item no longer lists them and, with `includesUnsaved`, those without an item. */
export async function listUnusedPhotoIds(db: Db, includesUnsaved: boolean): Promise<string[]> {
  const rows = await db
    .select({ id: photoFiles.id })
    .from(photoFiles)
    .leftJoin(items, isListedByItem)
    .where(and(isNull(items.id), includesUnsaved ? undefined : isNotNull(photoFiles.itemId)));
  return rows.map(({ id }) => id);
}
