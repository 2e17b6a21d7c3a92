import type { Translation } from '../translation';

export const scannerMessages: Translation<'scanner'> = {
  title: 'Scanner',
  hint: 'Richten Sie die Kamera auf ein Etikett, einen Barcode oder den Code eines Lagerplatzes.',
  codeLabel: 'Oder Code eingeben',
  codePlaceholder: 'Art.-Nr. oder Barcode',
  lookUp: 'Suchen',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  lookUpFailed: 'Die Suche nach diesem Code ist fehlgeschlagen. Versuchen Sie es erneut.',
  codeTooLong: 'Dieser Code ist zu lang. Ein Barcode hat höchstens {{limit, number}} Zeichen.',
  denied: {
    title: 'Relot darf die Kamera nicht verwenden',
    message: 'Erlauben Sie die Kamera in den Einstellungen oder geben Sie den Code ein.',
    action: 'Einstellungen öffnen',
  },
};
