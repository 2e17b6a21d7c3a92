export const consignorsMessages = {} as const;
