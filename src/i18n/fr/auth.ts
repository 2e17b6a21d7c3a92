import type { Translation } from '../translation';

export const authMessages: Translation<'auth'> = {
  tagline: 'Stock, ventes et déposants de votre boutique de seconde main. Avec ou sans réseau.',
  step: 'Étape {{step}} sur {{stepCount}}',
  fields: {
    email: 'E-mail',
    emailPlaceholder: 'nom@boutique.example',
    password: 'Mot de passe',
    displayName: 'Votre nom',
    displayNameHint: 'Visible sur vos ventes et par votre équipe.',
    newPassword: 'Nouveau mot de passe',
    newPasswordHint: 'Au moins {{minLength}} caractères.',
  },
  validation: {
    email: 'Saisissez une adresse e-mail, comme nom@boutique.example.',
    password: 'Saisissez votre mot de passe.',
    newPassword: 'Utilisez au moins {{minLength}} caractères.',
    resetCode: 'Saisissez les {{codeLength}} chiffres reçus par e-mail.',
    inviteCode: 'Saisissez les {{codeLength}} lettres et chiffres du code.',
    displayName: 'Saisissez votre nom.',
    shopName: 'Saisissez le nom de votre boutique.',
    locationName: 'Nommez votre point de vente.',
  },
  errors: {
    invalid_credentials: 'E-mail ou mot de passe incorrect. Vérifiez-les et réessayez.',
    email_taken: 'Un compte existe déjà avec cet e-mail. Revenez en arrière pour vous connecter.',
    email_unverified:
      'Un compte avec mot de passe existe déjà pour cet e-mail. Connectez-vous avec celui-ci.',
    incorrect_password: 'Ce n’est pas votre mot de passe actuel.',
    invalid_reset_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    invalid_invite_code:
      'Ce code est incorrect, déjà utilisé ou expiré. Demandez-en un autre au propriétaire.',
    last_owner: 'Une boutique doit avoir un propriétaire. Nommez-en d’abord un autre.',
    not_found: 'Cet élément n’existe plus. Il a peut-être été modifié sur un autre appareil.',
    plan_expired:
      'La formule de cette boutique a pris fin. Son propriétaire doit d’abord en choisir une.',
    plan_limit:
      'La formule de cette boutique est limitée à une personne. Son propriétaire doit d’abord en changer.',
    role_forbidden: 'Seul un propriétaire peut le faire.',
    rate_limited: 'Trop de tentatives. Réessayez dans quelques minutes.',
    network_error: 'Relot est injoignable. Vérifiez votre connexion et réessayez.',
    unknown: 'Un problème est survenu. Réessayez dans un instant.',
  },
  signOutReasons: {
    session_expired:
      'Veuillez vous reconnecter. Vos modifications non synchronisées sont conservées sur cet appareil.',
    member_removed:
      'Vous ne faites plus partie de l’équipe de cette boutique. Ses données ont été effacées de cet appareil.',
    shop_deleted: 'Cette boutique a été supprimée et ses données ont été effacées de cet appareil.',
    account_deleted: 'Votre compte a été supprimé.',
  },
  paymentList: {
    title_one: '{{count, number}} paiement n’est pas parvenu à la boutique',
    title_other: '{{count, number}} paiements ne sont pas parvenus à la boutique',
    message: 'Envoyez la liste au propriétaire de {{shopName}} pour que les comptes soient justes.',
    share: 'Envoyer la liste',
    shareFailed: 'La liste n’a pas pu être partagée. Réessayez.',
    deleteTitle: 'Supprimer la liste ?',
    deleteMessage: 'C’est la seule trace de ces paiements. Envoyez-la d’abord au propriétaire.',
    introduction:
      '{{memberName}} a enregistré ces paiements pour {{shopName}}, et Relot n’a pas pu les synchroniser. Saisissez ceux qui manquent dans la boutique.',
  },
  signIn: {
    submit: 'Se connecter',
    createShop: 'Créer une boutique',
    join: 'Rejoindre',
    forgotPassword: 'Mot de passe oublié ?',
  },
  forgotPassword: {
    title: 'Mot de passe oublié',
    intro:
      'Saisissez l’e-mail de votre compte : nous vous enverrons un code pour choisir un nouveau mot de passe.',
    submit: 'Envoyer le code',
  },
  resetPassword: {
    title: 'Consultez votre messagerie',
    intro:
      'Si un compte existe pour {{email}}, un code est en route. Pensez à regarder dans vos spams.',
    code: 'Code',
    resend: 'Renvoyer un code',
    resent: 'Nouveau code envoyé',
    submit: 'Valider et se connecter',
  },
  changePassword: {
    title: 'Changer de mot de passe',
    intro: 'Vos autres appareils seront déconnectés. Celui-ci reste connecté.',
    currentPassword: 'Mot de passe actuel',
    done: 'Mot de passe modifié',
  },
  join: {
    title: 'Rejoindre l’équipe',
    intro: 'Le propriétaire trouve le code dans Réglages, puis Équipe. Il ne sert qu’une fois.',
    code: 'Code d’invitation',
    submit: 'Rejoindre la boutique',
  },
  shopSetup: {
    switchToJoin: 'J’ai un code d’invitation',
    switchToCreate: 'Créer plutôt ma boutique',
    leaveTitle: 'S’arrêter là ?',
    signOutCaption: 'Votre compte est enregistré : vous pourrez reprendre plus tard.',
  },
  deleteAccount: {
    action: 'Supprimer mon compte',
    title: 'Supprimer votre compte ?',
    message: 'Votre e-mail et vos identifiants seront définitivement supprimés.',
    memberMessage:
      'Vous quittez {{shopName}}, votre e-mail et vos identifiants sont définitivement supprimés, et la boutique est effacée de cet appareil. Votre nom reste sur les ventes passées.',
    unsynced_one: '{{count, number}} modification non synchronisée sera perdue.',
    unsynced_other: '{{count, number}} modifications non synchronisées seront perdues.',
    confirm: 'Supprimer le compte',
    onlyOwnerTitle: 'Vous êtes l’unique propriétaire',
    onlyOwnerMessage:
      'Nommez d’abord un autre propriétaire. Ou supprimez la boutique, ce qui supprime aussi votre compte.',
  },
  signUp: {
    title: 'Votre compte',
    intros: {
      create: 'D’abord vous, puis votre boutique. Comptez une minute.',
      join: 'D’abord vous, puis votre code d’invitation. Comptez une minute.',
    },
    submit: 'Continuer',
  },
  createShop: {
    title: 'Votre boutique',
    name: 'Nom de la boutique',
    currency: 'Devise',
    commission: 'Commission',
    commissionHint:
      'La commission est ce que la boutique garde sur une vente en dépôt. Elle se modifie article par article.',
    locationName: 'Premier point de vente',
    locationNamePlaceholder: 'Par exemple Centre-ville',
    address: 'Adresse',
    trialTitle: 'Gratuit pendant 30 jours',
    trialMessage: 'Toutes les fonctions sont incluses, sans carte bancaire.',
    submit: 'Créer la boutique',
  },
  firstSync: {
    title: 'Chargement de la boutique',
    message:
      'Votre stock et vos ventes sont copiés sur cet appareil, pour que Relot fonctionne aussi hors ligne.',
    progress: 'Progression du téléchargement',
    offlineTitle: 'Vous êtes hors ligne',
    offlineMessage:
      'Relot doit se connecter une fois pour charger votre boutique. Le chargement reprendra dès le retour du réseau.',
    failedTitle: 'Chargement impossible',
    failedMessage: 'Le serveur ne répond pas. Ce qui est déjà arrivé est conservé.',
  },
  sessionFailed: {
    title: 'Impossible d’ouvrir la boutique',
    message:
      'Relot n’a pas pu lire ses données sur cet appareil. Vérifiez qu’il reste de l’espace de stockage, puis réessayez.',
  },
  deviceLocation: {
    title: 'Où êtes-vous ?',
    message: 'Les ventes faites sur cet appareil comptent pour le point de vente choisi.',
    submit: 'Continuer',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message: 'Il vous faudra du réseau pour vous reconnecter.',
    unsyncedTitle_one: '{{count, number}} modification non synchronisée',
    unsyncedTitle_other: '{{count, number}} modifications non synchronisées',
    unsyncedMessage:
      'Le travail non synchronisé reste sur cet appareil. Votre équipe ne le verra qu’à votre prochaine connexion ici.',
    confirmUnsynced: 'Se déconnecter quand même',
    failed: 'Déconnexion impossible. Réessayez.',
  },
};
