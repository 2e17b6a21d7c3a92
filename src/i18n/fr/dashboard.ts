import type { Translation } from '../translation';

export const dashboardMessages: Translation<'dashboard'> = {
  revenue: 'Recette du jour',
  comparison: 'par rapport à {{weekday}} dernier, même heure',
  lastWeekAmount: '{{amount}} {{weekday}} dernier à la même heure',
  dayBar_one: '{{date}} : {{amount}}, {{count, number}} vente',
  dayBar_other: '{{date}} : {{amount}}, {{count, number}} ventes',
  tiles: { sales: 'Ventes', inStock: 'En stock', payoutsDue: 'À reverser' },
  latestSales: 'Dernières ventes',
  firstSteps: {
    title: 'Premiers pas',
    addItem: 'Ajoutez un premier article',
    addItemHint: 'Un titre et un prix suffisent.',
    addAnotherItem: 'Ajoutez un autre article',
    scan: 'Scannez un code-barres',
    scanHint: 'Un code inconnu de Relot crée un nouvel article.',
    importHint: 'Reprenez le stock d’une autre caisse ou de votre liste.',
    addConsignor: 'Ajoutez un déposant',
    addConsignorHint: 'Puis ses articles, son contrat et ses étiquettes.',
    sell: 'Faites votre première vente',
    sellHint: 'Elle s’affiche aussitôt ici, avec ou sans réseau.',
  },
};
