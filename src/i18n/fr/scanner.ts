import type { Translation } from '../translation';

export const scannerMessages: Translation<'scanner'> = {
  title: 'Scanner',
  hint: 'Visez une étiquette, un code-barres ou le code d’un rangement.',
  codeLabel: 'Ou saisissez le code',
  codePlaceholder: 'Réf. ou code-barres',
  lookUp: 'Chercher',
  torchOn: 'Allumer la lampe',
  torchOff: 'Éteindre la lampe',
  lookUpFailed: 'La recherche de ce code a échoué. Réessayez.',
  codeTooLong: 'Ce code est trop long. Un code-barres compte au plus {{limit, number}} caractères.',
  denied: {
    title: 'Relot n’a pas accès à l’appareil photo',
    message: 'Autorisez-le dans les réglages pour scanner, ou saisissez le code.',
    action: 'Ouvrir les réglages',
  },
};
