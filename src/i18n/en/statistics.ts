export const statisticsMessages = {} as const;
