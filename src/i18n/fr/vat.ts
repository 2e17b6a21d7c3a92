import type { Translation } from '../translation';

export const vatMessages: Translation<'vat'> = {
  title: 'TVA',
  intro:
    'Les prix sont TTC. Un changement s’applique aux nouvelles ventes ; les précédentes gardent leur TVA.',
  schemes: {
    none: { title: 'Sans TVA', caption: 'Les tickets ne mentionnent pas de TVA.' },
    standard: {
      title: 'Régime général',
      caption: 'TVA sur le prix total, indiquée sur le ticket.',
    },
    margin: {
      title: 'TVA sur marge',
      caption: 'Sur votre marge seule. Le ticket porte une mention, sans montant.',
    },
  },
  rate: 'Taux de TVA',
  rateRequired: 'Saisissez un taux supérieur à 0.',
  examples: {
    standard: 'Vendu {{price}} : {{vat}} de TVA',
    margin: 'Acheté {{cost}}, vendu {{price}} : {{vat}} de TVA',
  },
  marginNote:
    'Pour un article en dépôt, la marge est votre commission. Un article sans prix d’achat compte en totalité.',
  saved: 'TVA enregistrée',
};
