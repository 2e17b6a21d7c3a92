import type { Translation } from '../translation';

export const authMessages: Translation<'auth'> = {
  tagline: 'Bestand, Verkäufe und Einlieferer für Ihren Secondhandladen. Mit und ohne Netz.',
  step: 'Schritt {{step}} von {{stepCount}}',
  fields: {
    email: 'E-Mail',
    emailPlaceholder: 'name@laden.example',
    password: 'Passwort',
    displayName: 'Ihr Name',
    displayNameHint: 'Erscheint auf Ihren Verkäufen und im Team.',
    newPassword: 'Neues Passwort',
    newPasswordHint: 'Mindestens {{minLength}} Zeichen.',
  },
  validation: {
    email: 'Geben Sie eine E-Mail-Adresse wie name@laden.example ein.',
    password: 'Geben Sie Ihr Passwort ein.',
    newPassword: 'Verwenden Sie mindestens {{minLength}} Zeichen.',
    resetCode: 'Geben Sie die {{codeLength}} Ziffern aus der E-Mail ein.',
    inviteCode: 'Geben Sie alle {{codeLength}} Buchstaben und Ziffern des Codes ein.',
    displayName: 'Geben Sie Ihren Namen ein.',
    shopName: 'Geben Sie den Namen Ihres Ladens ein.',
    locationName: 'Geben Sie Ihrem Standort einen Namen.',
  },
  errors: {
    invalid_credentials:
      'E-Mail und Passwort passen nicht zusammen. Prüfen Sie beides und versuchen Sie es erneut.',
    email_taken:
      'Zu dieser E-Mail gibt es schon ein Konto. Gehen Sie zurück und melden Sie sich an.',
    email_unverified:
      'Zu dieser E-Mail gibt es schon ein Konto mit Passwort. Melden Sie sich damit an.',
    incorrect_password: 'Das ist nicht Ihr aktuelles Passwort.',
    invalid_reset_code:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    invalid_invite_code:
      'Der Code ist falsch, verbraucht oder abgelaufen. Bitten Sie den Inhaber um einen neuen.',
    last_owner: 'Ein Laden braucht einen Inhaber. Ernennen Sie zuerst einen weiteren.',
    not_found: 'Das gibt es nicht mehr. Vielleicht wurde es auf einem anderen Gerät geändert.',
    plan_expired: 'Der Tarif dieses Ladens ist abgelaufen. Der Inhaber muss zuerst einen wählen.',
    plan_limit:
      'Der Tarif dieses Ladens gilt für eine Person. Der Inhaber muss ihn zuerst wechseln.',
    role_forbidden: 'Das können nur Inhaber.',
    rate_limited: 'Zu viele Versuche. Versuchen Sie es in ein paar Minuten erneut.',
    network_error:
      'Relot ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    unknown: 'Etwas ist schiefgelaufen. Versuchen Sie es gleich noch einmal.',
  },
  signOutReasons: {
    session_expired:
      'Bitte melden Sie sich erneut an. Nicht synchronisierte Änderungen bleiben auf diesem Gerät erhalten.',
    member_removed:
      'Sie gehören nicht mehr zum Team dieses Ladens. Seine Daten wurden von diesem Gerät entfernt.',
    shop_deleted: 'Dieser Laden wurde gelöscht. Seine Daten wurden von diesem Gerät entfernt.',
    account_deleted: 'Ihr Konto wurde gelöscht.',
  },
  paymentList: {
    title_one: '{{count, number}} Zahlung hat den Laden nicht erreicht',
    title_other: '{{count, number}} Zahlungen haben den Laden nicht erreicht',
    message: 'Senden Sie die Liste an den Inhaber von {{shopName}}, damit die Bücher stimmen.',
    share: 'Liste senden',
    shareFailed: 'Die Liste konnte nicht geteilt werden. Versuchen Sie es erneut.',
    deleteTitle: 'Liste löschen?',
    deleteMessage:
      'Sie ist der einzige Nachweis dieser Zahlungen. Senden Sie sie zuerst an den Inhaber.',
    introduction:
      '{{memberName}} hat diese Zahlungen für {{shopName}} erfasst, und Relot konnte sie nicht synchronisieren. Tragen Sie nach, was im Laden fehlt.',
  },
  signIn: {
    submit: 'Anmelden',
    createShop: 'Laden anlegen',
    join: 'Beitreten',
    forgotPassword: 'Passwort vergessen?',
  },
  forgotPassword: {
    title: 'Passwort vergessen',
    intro:
      'Geben Sie die E-Mail Ihres Kontos ein. Wir senden Ihnen einen Code für ein neues Passwort.',
    submit: 'Code senden',
  },
  resetPassword: {
    title: 'Postfach prüfen',
    intro:
      'Falls es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Sehen Sie auch im Spam-Ordner nach.',
    code: 'Code',
    resend: 'Neuen Code senden',
    resent: 'Neuer Code gesendet',
    submit: 'Speichern und anmelden',
  },
  changePassword: {
    title: 'Passwort ändern',
    intro: 'Ihre anderen Geräte werden abgemeldet. Dieses bleibt angemeldet.',
    currentPassword: 'Aktuelles Passwort',
    done: 'Passwort geändert',
  },
  join: {
    title: 'Dem Team beitreten',
    intro: 'Der Inhaber findet den Code in den Einstellungen unter Team. Er gilt einmal.',
    code: 'Einladungscode',
    submit: 'Beitreten',
  },
  shopSetup: {
    switchToJoin: 'Ich habe einen Einladungscode',
    switchToCreate: 'Lieber eigenen Laden anlegen',
    leaveTitle: 'Hier aufhören?',
    signOutCaption: 'Ihr Konto ist gespeichert. Sie können später weitermachen.',
  },
  deleteAccount: {
    action: 'Mein Konto löschen',
    title: 'Ihr Konto löschen?',
    message: 'Ihre E-Mail und Ihr Zugang werden endgültig gelöscht.',
    memberMessage:
      'Sie verlassen {{shopName}}, Ihre E-Mail und Ihr Zugang werden endgültig gelöscht, und der Laden wird von diesem Gerät entfernt. Auf früheren Verkäufen bleibt Ihr Name stehen.',
    unsynced_one: '{{count, number}} Änderung ist nicht synchronisiert und geht verloren.',
    unsynced_other: '{{count, number}} Änderungen sind nicht synchronisiert und gehen verloren.',
    confirm: 'Konto löschen',
    onlyOwnerTitle: 'Sie sind der einzige Inhaber',
    onlyOwnerMessage:
      'Ernennen Sie zuerst einen weiteren Inhaber. Oder löschen Sie den Laden und damit auch Ihr Konto.',
  },
  signUp: {
    title: 'Ihr Konto',
    intros: {
      create: 'Erst Sie, dann Ihr Laden. Das dauert etwa eine Minute.',
      join: 'Erst Sie, dann Ihr Einladungscode. Das dauert etwa eine Minute.',
    },
    submit: 'Weiter',
  },
  createShop: {
    title: 'Laden anlegen',
    name: 'Name des Ladens',
    currency: 'Währung',
    commission: 'Provision',
    commissionHint:
      'Die Provision behält der Laden beim Verkauf von Kommissionsware. Sie lässt sich je Artikel ändern.',
    locationName: 'Erster Standort',
    locationNamePlaceholder: 'z. B. Hauptstraße',
    address: 'Adresse',
    trialTitle: '30 Tage kostenlos',
    trialMessage: 'Mit allen Funktionen und ohne Kreditkarte.',
    submit: 'Laden anlegen',
  },
  firstSync: {
    title: 'Ihr Laden wird geladen',
    message:
      'Bestand und Verkäufe werden auf dieses Gerät kopiert, damit Relot auch offline funktioniert.',
    progress: 'Fortschritt des Downloads',
    offlineTitle: 'Sie sind offline',
    offlineMessage:
      'Relot braucht einmal eine Verbindung, um Ihre Daten zu holen. Es geht weiter, sobald Sie wieder online sind.',
    failedTitle: 'Daten nicht abrufbar',
    failedMessage: 'Der Server antwortet nicht. Was schon angekommen ist, bleibt erhalten.',
  },
  sessionFailed: {
    title: 'Ihr Laden lässt sich nicht öffnen',
    message:
      'Relot konnte seine Daten auf diesem Gerät nicht lesen. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  deviceLocation: {
    title: 'Wo sind Sie?',
    message: 'Verkäufe auf diesem Gerät zählen für den gewählten Standort.',
    submit: 'Weiter',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Zum erneuten Anmelden brauchen Sie eine Verbindung.',
    unsyncedTitle_one: '{{count, number}} Änderung ist nicht synchronisiert',
    unsyncedTitle_other: '{{count, number}} Änderungen sind nicht synchronisiert',
    unsyncedMessage:
      'Nicht Synchronisiertes bleibt auf diesem Gerät. Ihr Team sieht es erst, wenn Sie sich hier wieder anmelden.',
    confirmUnsynced: 'Trotzdem abmelden',
    failed: 'Abmelden fehlgeschlagen. Versuchen Sie es erneut.',
  },
};
