import type { Translation } from '../translation';

export const planMessages: Translation<'plan'> = {
  title: 'Formule',
  seePlans: 'Formules',
  notNow: 'Plus tard',
  acknowledge: 'Compris',
  names: { trial: 'Essai gratuit', single: 'Solo', network: 'Réseau', expired: 'Sans formule' },
  trial: {
    daysLeft_one: 'Essai gratuit · encore {{count, number}} jour',
    daysLeft_other: 'Essai gratuit · encore {{count, number}} jours',
    progress: 'Essai écoulé',
    endsOn: 'Vous profitez de toute la formule Réseau jusqu’au {{date}}.',
  },
  current: 'Votre formule',
  audiences: {
    single: 'Pour une boutique tenue en solo',
    network: 'Pour une équipe ou plusieurs boutiques',
  },
  features: {
    oneMember: 'Une personne',
    oneLocation: 'Un point de vente',
    support: 'Assistance par e-mail',
    unlimitedMembers: 'Équipe illimitée',
    unlimitedLocations: 'Points de vente illimités',
    prioritySupport: 'Assistance prioritaire',
  },
  sharedFeatures:
    'Les deux formules incluent le stock, la caisse, les déposants, les statistiques, l’export, le mode hors ligne et les sauvegardes quotidiennes.',
  priceHint: 'Le magasin d’applications affiche le prix avant votre confirmation.',
  choose: 'Choisir {{plan}}',
  subscribed: 'Vous avez la formule {{plan}}',
  restore: 'Restaurer l’achat',
  offline: 'Connectez-vous à Internet pour changer de formule.',
  storeUnavailable: {
    title: 'L’abonnement n’est pas encore possible dans l’appli',
    message:
      'Le paiement par le magasin d’applications est indisponible. Contactez-nous et nous activerons votre formule.',
  },
  failures: {
    failed: 'L’achat n’a pas abouti et votre formule n’a pas changé. Réessayez.',
    unavailable: 'Le magasin d’applications est indisponible. Votre formule n’a pas changé.',
    nothingToRestore: 'Ce compte n’a aucun abonnement en cours.',
    invalidReceipt:
      'Relot n’a pas pu confirmer cet achat. Contactez l’assistance, nous nous en occupons.',
    unconfirmed:
      'Votre achat n’est pas perdu, mais Relot est injoignable. Touchez Restaurer l’achat une fois en ligne.',
  },
  downgrade: {
    title: 'Passer à la formule Solo ?',
    message: 'Rien n’est supprimé, et vous pouvez passer à Réseau à tout moment.',
    members_one: '{{count, number}} autre personne ne pourra plus que consulter',
    members_other: '{{count, number}} autres personnes ne pourront plus que consulter',
    locations: 'Un seul point de vente recevra de nouveaux articles',
    locationsDetail:
      'Vous le choisirez ensuite. Le stock situé ailleurs peut toujours être vendu ou y être déplacé.',
    confirm: 'Continuer',
  },
  primaryLocation: {
    label: 'Point de vente principal',
    hint: 'Les nouveaux articles arrivent ici. Le stock situé ailleurs peut toujours être vendu ou déplacé ici.',
  },
  denied: {
    askOwner: '{{explanation}} Demandez au propriétaire de changer de formule.',
    expired: {
      title: 'Votre formule a pris fin',
      message:
        'Il faut une formule pour ajouter des articles et vendre. Vous pouvez toujours tout consulter, exporter, rembourser et régler vos déposants.',
      staffMessage:
        'Il faut une formule pour ajouter des articles et vendre. Demandez au propriétaire d’en choisir une.',
    },
    memberLimit: {
      title: 'Changez de formule pour inviter votre équipe',
      message: 'La formule Solo est limitée à une personne. Réseau accueille toute votre équipe.',
    },
    locationLimit: {
      title: 'Changez de formule pour ajouter des points de vente',
      message: 'La formule Solo compte un point de vente. Réseau, autant qu’il vous en faut.',
    },
    readOnly: {
      title: 'Consultation seule',
      message:
        'Avec Solo, une seule personne peut faire des modifications. Avec Réseau, tout le monde le peut.',
    },
    primaryLocation: {
      title: 'Un seul point de vente reçoit du stock',
      message:
        'Avec Solo, les articles vont à votre point de vente principal. Réseau permet de tous les utiliser.',
    },
  },
};
