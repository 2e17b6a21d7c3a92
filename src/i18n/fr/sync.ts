import type { Translation } from '../translation';

export const syncMessages: Translation<'sync'> = {
  banner: {
    offline: 'Hors ligne',
    offlineWithChanges_one: 'Hors ligne · {{count, number}} modification en attente',
    offlineWithChanges_other: 'Hors ligne · {{count, number}} modifications en attente',
    unsynced_one: '{{count, number}} modification en attente',
    unsynced_other: '{{count, number}} modifications en attente',
    rejected_one: '{{count, number}} modification refusée',
    rejected_other: '{{count, number}} modifications refusées',
    unreachable: 'Serveur injoignable · Nouvel essai',
  },
  chip_one: '{{count, number}} avis de synchro',
  chip_other: '{{count, number}} avis de synchro',
  title: 'Synchro',
  syncNow: 'Synchroniser',
  states: {
    offline: {
      title: 'Vous êtes hors ligne',
      message:
        'Continuez à travailler. Tout est enregistré sur cet appareil et partira au retour du réseau.',
    },
    rejected: {
      title: 'Tout n’a pas été accepté',
      message: 'Tout reste enregistré sur cet appareil. Voyez ci-dessous quoi faire.',
    },
    failed: {
      title: 'Serveur injoignable',
      message: 'Tout est enregistré sur cet appareil, et Relot continue d’essayer.',
    },
    sending: {
      title: 'Envoi de vos modifications',
      message: 'Vous pouvez continuer à travailler.',
    },
    synced: { title: 'À jour', message: 'Vos modifications sont sur le serveur.' },
  },
  lastSync: 'Dernière synchro',
  never: 'Pas encore',
  waitingChanges: 'Modifications en attente',
  waitingPhotos: 'Photos en attente',
  reset: {
    title: 'Les données de cet appareil ont été rechargées',
    message:
      'Sa copie de la boutique ne s’ouvrait plus. Les modifications non synchronisées sont perdues : vérifiez vos dernières ventes.',
  },
  sections: {
    rejected: 'Refusé',
    conflict: 'Modifié sur un autre appareil',
    pending: 'En attente',
  },
  dismiss: 'Masquer',
  dismissAll: 'Tout masquer',
  review: 'Vérifier',
  upgrade: 'Voir les formules',
  discard: {
    action: 'Abandonner',
    confirm: 'Abandonner',
    title: 'Abandonner cette modification ?',
    createMessage: '« {{name}} » n’existe que sur cet appareil et disparaîtra.',
    updateMessage: '« {{name}} » reviendra à sa version du serveur.',
    done: 'Modification abandonnée',
  },
  consignorKept:
    'Des ventes et des reversements peuvent concerner ce déposant : cette opération reste sur l’appareil jusqu’à son acceptation.',
  paymentKept:
    'De l’argent a été échangé : cette opération reste sur l’appareil jusqu’à son acceptation.',
  operations: {
    create: 'Ajout',
    update: 'Modification',
    delete: 'Suppression',
    refresh: 'Modification abandonnée',
  },
  entities: {
    shop: 'Réglages de la boutique',
    location: 'Point de vente',
    category: 'Catégorie',
    container: 'Rangement',
    item: 'Article',
    consignor: 'Déposant',
    contract: 'Contrat',
    sale: 'Vente',
    saleLine: 'Article vendu',
    refund: 'Remboursement',
    refundLine: 'Double remboursement',
    payout: 'Reversement',
    consignorAdjustment: 'Ajustement',
    heldCart: 'Panier en attente',
    cashMovement: 'Apport ou retrait',
    registerClosing: 'Clôture de caisse',
  },
  reasons: {
    plan_expired:
      'La formule de la boutique a pris fin. L’envoi reprendra dès que le propriétaire s’abonnera.',
    plan_limit: 'La formule de la boutique ne le permet pas. La formule Réseau, oui.',
    role_forbidden: 'Seul un propriétaire peut le faire.',
    member_removed: 'Vous ne faites plus partie de l’équipe de cette boutique.',
    invalid_change:
      'Le serveur n’a pas pu lire cette modification. Mettez Relot à jour, puis réessayez.',
    unknown_reference: 'Il manque un élément qu’un autre appareil n’a pas encore synchronisé.',
    item_already_sold: 'L’un des articles avait déjà été vendu sur un autre appareil.',
    item_unknown:
      'La vente est enregistrée, mais l’un de ses articles n’est pas encore sur le serveur.',
    barcode_taken: 'Un autre article a le même code-barres : celui-ci a été enregistré sans.',
    row_in_use: 'Cet élément est utilisé sur un autre appareil et n’a donc pas été supprimé.',
    row_deleted: 'Cet élément avait été supprimé sur un autre appareil et le reste.',
    last_location: 'Le dernier point de vente ne peut pas être supprimé.',
    category_cycle: 'La catégorie se serait retrouvée dans elle-même et n’a donc pas été déplacée.',
    currency_fixed: 'La boutique a déjà des articles : sa devise reste inchangée.',
    line_already_refunded: 'L’un des articles avait déjà été remboursé sur un autre appareil.',
    already_resolved:
      'Une décision avait déjà été prise sur un autre appareil. Elle est maintenue.',
    contract_signed: 'Le contrat avait déjà été signé : il reste inchangé.',
    item_on_other_contract: 'L’un des articles figure déjà sur un autre contrat.',
    duplicate_payout:
      'Un autre appareil a reversé les mêmes ventes. Vérifiez les deux reversements.',
    payout_already_voided: 'Le reversement avait déjà été annulé sur un autre appareil.',
  },
};
