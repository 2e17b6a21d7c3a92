export const scannerMessages = {} as const;
