import type { Item } from './schema';

/** Another item that is still in the shop has the barcode. */
export class BarcodeTakenError extends Error {
  constructor(readonly holder: Pick<Item, 'id' | 'sku' | 'title' | 'barcode'>) {
    super(`barcode ${holder.barcode} belongs to item ${holder.id}`);
    this.name = 'BarcodeTakenError';
  }
}

/** The item's status does not allow the change, as for the delete of a sold item. */
export class ItemStatusError extends Error {
  constructor({ id, status }: Pick<Item, 'id' | 'status'>) {
    super(`item ${id} with status ${status} does not allow this change`);
    this.name = 'ItemStatusError';
  }
}

/** A category, location or container cannot be deleted while it holds items. */
export class RowInUseError extends Error {
  constructor(
    ids: string[],
    readonly itemCount: number,
  ) {
    super(`rows ${ids.join(', ')} are referenced by ${itemCount} active items`);
    this.name = 'RowInUseError';
  }
}

export class DuplicateNameError extends Error {
  constructor(name: string) {
    super(`name "${name}" is used by a sibling row`);
    this.name = 'DuplicateNameError';
  }
}
