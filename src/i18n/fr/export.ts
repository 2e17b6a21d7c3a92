import type { Translation } from '../translation';

export const exportMessages: Translation<'export'> = {
  title: 'Export',
  dataSet: 'Données',
  dataSets: {
    'sale-lines': { title: 'Ventes, par ligne', caption: 'Une ligne par article vendu' },
    sales: { title: 'Ventes, par ticket', caption: 'Une ligne par ticket, avec son règlement' },
    refunds: { title: 'Remboursements', caption: 'Une ligne par article remboursé' },
    items: { title: 'Articles', caption: 'Ce qui était en boutique sur la période' },
    payouts: { title: 'Reversements', caption: 'Une ligne par paiement à un déposant' },
    'consignor-balances': {
      title: 'Soldes des déposants',
      caption: 'Solde initial, mouvements et solde final',
    },
    'day-closes': { title: 'Clôtures de caisse', caption: 'Espèces attendues et comptées, totaux' },
    'vat-summary': {
      title: 'Récapitulatif de TVA',
      caption: 'Ventes et TVA par régime et par taux',
    },
  },
  allItems: 'Tous les articles, quelle que soit la période',
  counting: 'Décompte…',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  noRows: 'Le fichier ne contiendrait que ses en-têtes. Essayez une autre période.',
  writing: 'Création du fichier',
  writtenRowCount_one: '{{count, number}} ligne écrite',
  writtenRowCount_other: '{{count, number}} lignes écrites',
  dialect: 'Séparateur',
  dialects: {
    comma: {
      label: 'Virgule',
      hint: '12.50, comme l’attend Excel au Royaume-Uni et aux États-Unis.',
    },
    semicolon: {
      label: 'Point-virgule',
      hint: '12,50, comme l’attend Excel presque partout en Europe.',
    },
  },
  share: 'Exporter en CSV',
  failed: 'L’export a échoué. Vérifiez qu’il reste de l’espace sur cet appareil, puis réessayez.',
  sync: {
    running: 'Cette période n’est pas terminée',
    runningMessage: 'Le fichier contient ce que cet appareil a reçu jusqu’ici.',
    own: 'Cet appareil n’a pas été synchronisé depuis la fin de la période',
    ownMessage:
      'Dernière synchronisation le {{time}}. Connectez-le d’abord, sinon des données peuvent manquer.',
    unknown: 'Les autres appareils n’ont pas pu être vérifiés',
    unknownMessage: 'Vous pouvez tout de même exporter. Leurs ventes non synchronisées manqueront.',
    stale_one: '{{count, number}} appareil non synchronisé depuis la fin de la période',
    stale_other: '{{count, number}} appareils non synchronisés depuis la fin de la période',
    device: '{{name}} : synchronisé le {{time}}',
    staleMessage: 'Ouvrez-y Relot avec du réseau, sinon des ventes peuvent manquer.',
  },
  vat: {
    title: 'TVA de la période',
    standard: 'Régime général, {{rate}}',
    margin: 'TVA sur marge, {{rate}}',
    refunded: 'Sur remboursements',
    total: 'TVA',
    missingCost_one: '{{count, number}} ligne sans prix d’achat',
    missingCost_other: '{{count, number}} lignes sans prix d’achat',
    missingCostMessage:
      'Sans prix d’achat, tout le prix est taxé comme marge. L’export des ventes par ligne les signale dans « cost_missing ».',
  },
};
