export const teamMessages = {} as const;
