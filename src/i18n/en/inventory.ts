export const inventoryMessages = {
  statuses: {
    draft: 'Draft',
    in_stock: 'In stock',
    reserved: 'Reserved',
    sold: 'Sold',
    returned_to_consignor: 'Returned',
    removed: 'Removed',
  },
} as const;
