export const contractsMessages = {} as const;
