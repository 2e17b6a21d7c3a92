import type { Translation } from '../translation';

export const documentsMessages: Translation<'documents'> = {
  taxNumber: 'N° fiscal {{taxNumber}}',
  sharePdf: 'Partager',
  print: 'Imprimer',
  shareFailed: 'Le PDF n’a pas pu être partagé. Réessayez.',
  printFailed: 'L’impression a échoué. Réessayez, ou partagez le PDF.',
};
