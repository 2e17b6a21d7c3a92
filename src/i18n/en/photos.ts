export const photosMessages = {} as const;
