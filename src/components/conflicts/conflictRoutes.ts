import type { Href } from 'expo-router';

import type { OpenConflict } from '@/db/queries/conflicts';

export function getConflictHref({ kind, lineId }: Pick<OpenConflict, 'kind' | 'lineId'>): Href {
  return kind === 'sale' ? `/conflicts/sales/${lineId}` : `/conflicts/refunds/${lineId}`;
}

/** A single conflict opens directly, and several open their list. */
export function getConflictsHref([first, second]: readonly OpenConflict[]): Href {
  return first && !second ? getConflictHref(first) : '/conflicts';
}
