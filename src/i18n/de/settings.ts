import type { Translation } from '../translation';

export const settingsMessages: Translation<'settings'> = {
  title: 'Einstellungen',
  sections: {
    shop: 'Laden',
    device: 'Dieses Gerät',
    help: 'Sicherheit und Hilfe',
    account: 'Konto',
    deletion: 'Daten löschen',
  },
  offlineTitle: 'Sie sind offline',
  copied: 'Kopiert',
  copyFailed: 'Kopieren fehlgeschlagen. Versuchen Sie es erneut.',
  location: 'Standort',
  locationTitle: 'Wo verkauft dieses Gerät?',
  theme: 'Darstellung',
  themes: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  systemLanguage: 'Automatisch',
  shop: {
    title: 'Ladendaten',
    taxNumber: 'Steuernummer',
    documentsHint: 'Name, Adresse und Steuernummer stehen auf Ihren Dokumenten.',
    skuPrefix: 'Art.-Nr.-Präfix',
    skuPrefixInvalid: 'Verwenden Sie 2 bis 4 Buchstaben von A bis Z.',
    defaultsHint:
      'Beides gilt für neue Artikel. Bestehende Artikelnummern und Provisionen bleiben unverändert.',
    timeZone: 'Zeitzone',
    timeZoneHint: 'Bestimmt, wann Ihr Tag beginnt. Frühere Verkäufe behalten ihr Datum.',
    timeZoneUnsupported: 'Dieses Telefon kennt diese Zeitzone nicht. Wählen Sie eine benachbarte.',
    currencyHint: 'Änderbar, bis Sie den ersten Artikel anlegen.',
    currencyFixed: 'Die Währung steht fest, weil Ihr Laden schon Artikel hat.',
    saved: 'Ladendaten gespeichert',
  },
  backups: {
    title: 'Sicherungen',
    failedBadge: 'Fehler',
    offline: 'Gehen Sie online, um zu sehen, wann Ihr Laden zuletzt gesichert wurde.',
    lastSuccess: 'Letzte Sicherung',
    lastFailure: 'Fehlversuch',
    retention: 'Aufbewahrung',
    dayCount_one: '{{count, number}} Tag',
    dayCount_other: '{{count, number}} Tage',
    explanation:
      'Einmal täglich wird alles Synchronisierte kopiert und verschlüsselt, auch die Fotos. Um zu einer Sicherung zurückzukehren, wenden Sie sich an den Support.',
    states: {
      succeeded: { title: 'Ihr Laden ist gesichert', message: 'Sie müssen nichts tun.' },
      none: { title: 'Noch keine Sicherung', message: 'Die erste erfolgt innerhalb eines Tages.' },
      overdue: {
        title: 'Die Sicherung ist überfällig',
        message: 'Seit über zwei Tagen gab es keine. Bitte wenden Sie sich an den Support.',
      },
      failed: {
        title: 'Die letzte Sicherung schlug fehl',
        message:
          'Ihre Daten sind unversehrt. Wenden Sie sich an den Support, wenn dies morgen noch hier steht.',
      },
    },
  },
  support: {
    title: 'Support',
    offline: 'Gehen Sie online, um uns zu schreiben.',
    standard: {
      title: 'Wie können wir helfen?',
      message: 'Schreiben Sie uns, was Sie getan haben und was passiert ist. Ein Screenshot hilft.',
      subject: 'Relot-Support: {{shopName}}',
    },
    priority: {
      title: 'Sie haben bevorzugten Support',
      message:
        'Ihre E-Mail wird als vorrangig markiert. Schreiben Sie uns, was Sie getan haben und was passiert ist.',
      subject: '[Priority] Relot-Support: {{shopName}}',
    },
    body: '\n\nLaden-ID: {{shopId}}\nTarif: {{plan}}',
    write: 'E-Mail schreiben',
    noMailApp: {
      title: 'Keine Mail-App eingerichtet',
      message:
        'Tippen Sie auf die Adresse, um sie zu kopieren, und schreiben Sie uns aus Ihrem Postfach.',
    },
  },
  deletion: {
    title: 'Laden löschen',
    offline: 'Gehen Sie online, um die Löschung zu beantragen oder abzubrechen.',
    exportTitle: 'Exportieren Sie zuerst Ihre Daten',
    exportMessage: 'Verkäufe und Auszahlungen müssen Sie womöglich für das Finanzamt aufbewahren.',
    consequences: {
      gracePeriod: {
        title: '30 Tage Bedenkzeit',
        message: 'Bis dahin läuft der Laden wie gewohnt, und jeder Inhaber kann abbrechen.',
      },
      data: {
        title: 'Dann wird alles gelöscht',
        message:
          'Artikel, Fotos, Verkäufe, Einlieferer, Verträge und Auszahlungen. Sicherungen davon verfallen 30 Tage später.',
      },
      team: {
        title: 'Für Ihr ganzes Team',
        message:
          'Alle Konten werden gelöscht, und jedes Gerät entfernt seine Kopie bei der nächsten Verbindung.',
      },
    },
    confirmTitle: '{{shopName}} löschen?',
    confirmMessage:
      'In 30 Tagen werden alle Artikel, Fotos, Verkäufe, Einlieferer und Konten endgültig gelöscht.',
    confirm: 'In 30 Tagen löschen',
    scheduledTitle: 'Dieser Laden wird am {{date}} gelöscht',
    scheduledMessage:
      'Die Inhaber erhalten eine Bestätigung per E-Mail. Bis dahin können Sie abbrechen.',
    askOwner: 'Ein Inhaber kann das noch abbrechen.',
    cancel: 'Löschung abbrechen',
    cancelled: 'Löschung abgebrochen. Ihr Laden bleibt.',
  },
};
