import type { Href } from 'expo-router';

import type { CodeMatch } from '@/db/queries/codes';

/** Returns the screen that a code opens: its item, its container, or a new item. */
export function getCodeHref(match: CodeMatch): Href {
  switch (match.kind) {
    case 'item':
      return `/items/${match.item.id}`;
    case 'container':
      return `/containers/${match.container.id}`;
    case 'unknown':
      return { pathname: '/items/new', params: { barcode: match.barcode } };
  }
}
