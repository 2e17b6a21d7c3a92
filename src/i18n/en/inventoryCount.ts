export const inventoryCountMessages = {} as const;
