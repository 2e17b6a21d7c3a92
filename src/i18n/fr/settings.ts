import type { Translation } from '../translation';

export const settingsMessages: Translation<'settings'> = {
  title: 'Réglages',
  sections: {
    shop: 'Boutique',
    device: 'Cet appareil',
    help: 'Sécurité et aide',
    account: 'Compte',
    deletion: 'Suppression des données',
  },
  offlineTitle: 'Vous êtes hors ligne',
  copied: 'Copié',
  copyFailed: 'Copie impossible. Réessayez.',
  location: 'Point de vente',
  locationTitle: 'Point de vente de cet appareil',
  theme: 'Apparence',
  themes: { system: 'Automatique', light: 'Clair', dark: 'Sombre' },
  language: 'Langue',
  systemLanguage: 'Automatique',
  shop: {
    title: 'Votre boutique',
    taxNumber: 'SIRET ou n° de TVA',
    documentsHint: 'Le nom, l’adresse et ce numéro sont imprimés sur vos documents.',
    skuPrefix: 'Préfixe des réf.',
    skuPrefixInvalid: 'Utilisez 2 à 4 lettres, de A à Z.',
    defaultsHint:
      'Ils s’appliquent aux nouveaux articles. Les références et commissions existantes ne changent pas.',
    timeZone: 'Fuseau horaire',
    timeZoneHint: 'Détermine le début de votre journée. Les ventes passées gardent leur date.',
    timeZoneUnsupported: 'Ce téléphone ne connaît pas ce fuseau horaire. Choisissez-en un voisin.',
    currencyHint: 'Modifiable jusqu’à l’ajout de votre premier article.',
    currencyFixed: 'La devise est figée, car votre boutique a des articles.',
    saved: 'Boutique enregistrée',
  },
  backups: {
    title: 'Sauvegardes',
    failedBadge: 'Échec',
    offline: 'Connectez-vous à Internet pour voir la dernière sauvegarde de votre boutique.',
    lastSuccess: 'Dernière sauvegarde',
    lastFailure: 'Tentative échouée',
    retention: 'Conservation',
    dayCount_one: '{{count, number}} jour',
    dayCount_other: '{{count, number}} jours',
    explanation:
      'Chaque jour, tout ce qui a été synchronisé est copié et chiffré, photos comprises. Pour revenir à une sauvegarde, contactez l’assistance.',
    states: {
      succeeded: { title: 'Votre boutique est sauvegardée', message: 'Vous n’avez rien à faire.' },
      none: { title: 'Pas encore de sauvegarde', message: 'La première aura lieu sous 24 heures.' },
      overdue: {
        title: 'La sauvegarde est en retard',
        message: 'Aucune n’a eu lieu depuis plus de deux jours. Veuillez contacter l’assistance.',
      },
      failed: {
        title: 'La dernière sauvegarde a échoué',
        message:
          'Vos données sont intactes. Contactez l’assistance si ce message est encore là demain.',
      },
    },
  },
  support: {
    title: 'Assistance',
    offline: 'Connectez-vous à Internet pour nous écrire.',
    standard: {
      title: 'Comment vous aider ?',
      message:
        'Dites-nous ce que vous faisiez et ce qui s’est passé. Une capture d’écran nous aide.',
      subject: 'Assistance Relot : {{shopName}}',
    },
    priority: {
      title: 'Vous avez l’assistance prioritaire',
      message:
        'Votre e-mail est marqué comme prioritaire. Dites-nous ce que vous faisiez et ce qui s’est passé.',
      subject: '[Priority] Assistance Relot : {{shopName}}',
    },
    body: '\n\nIdentifiant de la boutique : {{shopId}}\nFormule : {{plan}}',
    write: 'Écrire un e-mail',
    noMailApp: {
      title: 'Aucune messagerie configurée',
      message:
        'Touchez l’adresse pour la copier, puis écrivez-nous depuis votre messagerie habituelle.',
    },
  },
  deletion: {
    title: 'Supprimer la boutique',
    offline: 'Connectez-vous à Internet pour demander ou annuler la suppression.',
    exportTitle: 'Exportez d’abord vos données',
    exportMessage: 'Le fisc peut exiger que vous conserviez vos ventes et vos reversements.',
    consequences: {
      gracePeriod: {
        title: '30 jours pour changer d’avis',
        message: 'D’ici là, la boutique fonctionne normalement et tout propriétaire peut annuler.',
      },
      data: {
        title: 'Ensuite, tout est supprimé',
        message:
          'Articles, photos, ventes, déposants, contrats et reversements. Les sauvegardes qui les contiennent expirent 30 jours plus tard.',
      },
      team: {
        title: 'Pour toute votre équipe',
        message:
          'Tous les comptes sont supprimés, et chaque appareil efface sa copie à sa prochaine connexion.',
      },
    },
    confirmTitle: 'Supprimer {{shopName}} ?',
    confirmMessage:
      'Dans 30 jours, ses articles, photos, ventes, déposants et comptes seront définitivement supprimés.',
    confirm: 'Supprimer dans 30 jours',
    scheduledTitle: 'Cette boutique sera supprimée le {{date}}',
    scheduledMessage:
      'Les propriétaires reçoivent une confirmation par e-mail. Vous pouvez annuler d’ici là.',
    askOwner: 'Un propriétaire peut encore annuler.',
    cancel: 'Annuler la suppression',
    cancelled: 'Suppression annulée. Votre boutique est conservée.',
  },
};
