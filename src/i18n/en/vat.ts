export const vatMessages = {} as const;
