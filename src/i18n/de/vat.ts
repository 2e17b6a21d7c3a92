import type { Translation } from '../translation';

export const vatMessages: Translation<'vat'> = {
  title: 'MwSt.',
  intro:
    'Preise enthalten die Mehrwertsteuer. Eine Änderung gilt für neue Verkäufe; frühere bleiben unverändert.',
  schemes: {
    none: { title: 'Keine MwSt.', caption: 'Belege nennen keine MwSt.' },
    standard: {
      title: 'Regelbesteuerung',
      caption: 'MwSt. auf den ganzen Preis, auf dem Beleg ausgewiesen.',
    },
    margin: {
      title: 'Differenzbesteuerung',
      caption: 'MwSt. nur auf Ihre Marge. Der Beleg zeigt einen Hinweis ohne Betrag.',
    },
  },
  rate: 'Steuersatz',
  rateRequired: 'Geben Sie einen Satz über 0 ein.',
  examples: {
    standard: 'Verkauft für {{price}}: {{vat}} MwSt.',
    margin: 'Gekauft für {{cost}}, verkauft für {{price}}: {{vat}} MwSt.',
  },
  marginNote:
    'Bei Kommissionsware ist die Marge Ihre Provision. Ein Artikel ohne Einkaufspreis zählt voll.',
  saved: 'MwSt. gespeichert',
};
