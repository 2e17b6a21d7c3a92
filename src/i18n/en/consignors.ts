export const consignorsMessages = {
  field: { label: 'Consignor', none: 'Shop’s own item' },
} as const;
