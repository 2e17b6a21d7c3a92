import type { Translation } from '../translation';

export const teamMessages: Translation<'team'> = {
  title: 'Team',
  open: 'Team öffnen',
  offline: 'Gehen Sie online, um Ihr Team zu sehen und zu ändern.',
  people: 'Personen',
  you: '{{name}} (Sie)',
  readOnly: 'Nur lesen',
  lastSynced: 'Letzter Sync: {{time}}',
  neverSynced: 'Noch nicht synchronisiert',
  staffHint:
    'Mitarbeiter legen Artikel an und verkaufen. Sie können nicht erstatten, auszahlen, exportieren oder Kontaktdaten von Einlieferern sehen.',
  invite: {
    create: 'Jemanden einladen',
    section: 'Einladungscodes',
    validUntil: 'Für eine Person, bis {{date}}',
    copy: 'Kopieren',
    share: 'Teilen',
    shareText:
      'Kommen Sie ins Team von {{shopName}} bei Relot: App öffnen, auf „Beitreten“ tippen und {{code}} eingeben. Der Code gilt einmal, bis {{date}}.',
    shareFailed: 'Der Code ließ sich nicht teilen. Kopieren Sie ihn stattdessen.',
    revokeCode: '{{code}} widerrufen',
    revokeTitle: '{{code}} widerrufen?',
    revokeMessage: 'Mit diesem Code kann dann niemand mehr beitreten.',
    revoke: 'Widerrufen',
    revoked: 'Code widerrufen',
  },
  role: {
    owner: {
      action: 'Zum Inhaber machen',
      title: '{{name}} zum Inhaber machen?',
      message:
        'Inhaber dürfen alles: erstatten, auszahlen, exportieren, den Tarif wechseln, andere Inhaber entfernen und den Laden löschen.',
    },
    staff: {
      action: 'Zum Mitarbeiter machen',
      title: '{{name}} zum Mitarbeiter machen?',
      message:
        'Mitarbeiter legen Artikel an und verkaufen. Sie können nicht erstatten, auszahlen, exportieren oder das Team verwalten.',
    },
    changed: 'Rolle geändert',
  },
  remove: {
    action: 'Aus dem Team entfernen',
    title: '{{name}} entfernen?',
    message:
      'Die Person verliert sofort den Zugang, und der Laden wird von ihren Geräten gelöscht. Ihre früheren Verkäufe bleiben erhalten.',
    unsyncedWarning:
      'Bisherige Offline-Verkäufe kommen noch an, wenn die Person binnen 7 Tagen online geht. Anderes, das nicht synchronisiert ist, geht verloren.',
    confirm: 'Entfernen',
    done: '{{name}} wurde entfernt',
  },
  devices: {
    title: 'Geräte',
    menuTitle: 'Angemeldete Geräte',
    menuCaption: 'Verlorenes Telefon abmelden',
    offline: 'Gehen Sie online, um die angemeldeten Geräte zu sehen.',
    unnamed: 'Neues Gerät',
    register: '{{memberName}} · Kasse {{registerCode}}',
    current: 'Dieses Gerät',
    signOutDevice: '{{name}} von {{memberName}} abmelden',
    signOutTitle: '{{name}} abmelden?',
    signOutMessage:
      'Es wird bei der nächsten Verbindung abgemeldet, und {{memberName}} muss sich dort neu anmelden.',
    signedOut: 'Gerät abgemeldet',
  },
};
