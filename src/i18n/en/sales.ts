export const salesMessages = {} as const;
