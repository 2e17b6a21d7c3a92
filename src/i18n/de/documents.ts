import type { Translation } from '../translation';

export const documentsMessages: Translation<'documents'> = {
  taxNumber: 'Steuernummer {{taxNumber}}',
  sharePdf: 'PDF teilen',
  print: 'Drucken',
  shareFailed: 'Das PDF ließ sich nicht teilen. Versuchen Sie es erneut.',
  printFailed: 'Drucken fehlgeschlagen. Versuchen Sie es erneut oder teilen Sie das PDF.',
};
