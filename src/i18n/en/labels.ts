export const labelsMessages = {} as const;
