import type { Translation } from '../translation';

export const dashboardMessages: Translation<'dashboard'> = {
  revenue: 'Umsatz heute',
  comparison: 'gegenüber letztem {{weekday}} um diese Zeit',
  lastWeekAmount: '{{amount}} letzten {{weekday}} um diese Zeit',
  dayBar_one: '{{date}}: {{amount}}, {{count, number}} Verkauf',
  dayBar_other: '{{date}}: {{amount}}, {{count, number}} Verkäufe',
  tiles: { sales: 'Verkäufe', inStock: 'Bestand', payoutsDue: 'Auszuzahlen' },
  latestSales: 'Letzte Verkäufe',
  firstSteps: {
    title: 'Erste Schritte',
    addItem: 'Ersten Artikel anlegen',
    addItemHint: 'Titel und Preis genügen.',
    addAnotherItem: 'Weiteren Artikel anlegen',
    scan: 'Barcode scannen',
    scanHint: 'Ein unbekannter Code legt einen neuen Artikel an.',
    importHint: 'Bestand aus einer anderen Kasse oder Liste übernehmen.',
    addConsignor: 'Einlieferer anlegen',
    addConsignorHint: 'Danach Artikel, Vertrag und Etiketten.',
    sell: 'Ersten Verkauf buchen',
    sellHint: 'Er erscheint sofort hier, mit und ohne Netz.',
  },
};
