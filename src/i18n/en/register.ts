export const registerMessages = {} as const;
