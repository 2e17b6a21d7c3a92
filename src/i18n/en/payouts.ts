export const payoutsMessages = {} as const;
