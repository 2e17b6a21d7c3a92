export const documentsMessages = {
  taxNumber: 'Tax number {{taxNumber}}',
} as const;
