export const documentsMessages = {
  taxNumber: 'Tax number {{taxNumber}}',
  sharePdf: 'Share PDF',
  print: 'Print',
  shareFailed: 'The PDF couldn’t be shared. Try again.',
  printFailed: 'That couldn’t be printed. Try again, or share the PDF.',
} as const;
