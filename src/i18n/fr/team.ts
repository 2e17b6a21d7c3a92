import type { Translation } from '../translation';

export const teamMessages: Translation<'team'> = {
  title: 'Équipe',
  open: 'Voir l’équipe',
  offline: 'Connectez-vous à Internet pour voir et modifier votre équipe.',
  people: 'Membres',
  you: '{{name}} (vous)',
  readOnly: 'Lecture seule',
  lastSynced: 'Synchro : {{time}}',
  neverSynced: 'Pas encore de synchro',
  staffHint:
    'Les employés ajoutent des articles et vendent. Ils ne peuvent ni rembourser, ni régler les déposants, ni exporter, ni voir les coordonnées des déposants.',
  invite: {
    create: 'Inviter quelqu’un',
    section: 'Codes d’invitation',
    validUntil: 'Pour une personne, jusqu’au {{date}}',
    copy: 'Copier',
    share: 'Partager',
    shareText:
      'Rejoignez {{shopName}} sur Relot : ouvrez l’appli, touchez « Rejoindre » et saisissez {{code}}. Le code est valable une fois, jusqu’au {{date}}.',
    shareFailed: 'Le code n’a pas pu être partagé. Copiez-le plutôt.',
    revokeCode: 'Révoquer {{code}}',
    revokeTitle: 'Révoquer {{code}} ?',
    revokeMessage: 'Personne ne pourra plus utiliser ce code.',
    revoke: 'Révoquer',
    revoked: 'Code révoqué',
  },
  role: {
    owner: {
      action: 'Nommer propriétaire',
      title: 'Nommer {{name}} propriétaire ?',
      message:
        'Les propriétaires peuvent tout faire : rembourser, régler les déposants, exporter, changer de formule, retirer d’autres propriétaires et supprimer la boutique.',
    },
    staff: {
      action: 'Passer en employé',
      title: 'Donner à {{name}} le rôle d’employé ?',
      message:
        'Les employés ajoutent des articles et vendent. Ils ne peuvent ni rembourser, ni régler les déposants, ni exporter, ni gérer l’équipe.',
    },
    changed: 'Rôle modifié',
  },
  remove: {
    action: 'Retirer de l’équipe',
    title: 'Retirer {{name}} ?',
    message:
      'Cette personne perd aussitôt son accès, et la boutique est effacée de ses appareils. Ses ventes passées sont conservées.',
    unsyncedWarning:
      'Ses ventes déjà faites hors ligne arriveront si elle se reconnecte sous 7 jours. Le reste de son travail non synchronisé sera perdu.',
    confirm: 'Retirer',
    done: '{{name}} ne fait plus partie de l’équipe',
  },
  devices: {
    title: 'Appareils',
    menuTitle: 'Appareils connectés',
    menuCaption: 'Déconnecter un téléphone perdu',
    offline: 'Connectez-vous à Internet pour voir les appareils connectés.',
    unnamed: 'Nouvel appareil',
    register: '{{memberName}} · Caisse {{registerCode}}',
    current: 'Cet appareil',
    signOutDevice: 'Déconnecter {{name}} de {{memberName}}',
    signOutTitle: 'Déconnecter {{name}} ?',
    signOutMessage:
      'Il sera déconnecté dès qu’il aura du réseau, et {{memberName}} devra se reconnecter pour l’utiliser.',
    signedOut: 'Appareil déconnecté',
  },
};
