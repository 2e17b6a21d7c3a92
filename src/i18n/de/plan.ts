import type { Translation } from '../translation';

export const planMessages: Translation<'plan'> = {
  title: 'Tarif',
  seePlans: 'Tarife ansehen',
  notNow: 'Später',
  acknowledge: 'Verstanden',
  names: { trial: 'Testphase', single: 'Einzelladen', network: 'Netzwerk', expired: 'Kein Tarif' },
  trial: {
    daysLeft_one: 'Testphase · noch {{count, number}} Tag',
    daysLeft_other: 'Testphase · noch {{count, number}} Tage',
    progress: 'Verstrichene Testphase',
    endsOn: 'Bis zum {{date}} haben Sie alles aus dem Tarif Netzwerk.',
  },
  current: 'Ihr Tarif',
  audiences: {
    single: 'Für einen Laden, den Sie allein führen',
    network: 'Für ein Team oder mehrere Läden',
  },
  features: {
    oneMember: 'Eine Person',
    oneLocation: 'Ein Standort',
    support: 'Support per E-Mail',
    unlimitedMembers: 'Beliebig viele Personen',
    unlimitedLocations: 'Beliebig viele Standorte',
    prioritySupport: 'Bevorzugter Support',
  },
  sharedFeatures:
    'Beide Tarife umfassen Bestand, Kasse, Einlieferer, Statistik, Export, Offline-Betrieb und tägliche Sicherungen.',
  priceHint: 'Der App-Store zeigt den Preis, bevor Sie bestätigen.',
  choose: '{{plan}} wählen',
  subscribed: 'Sie haben den Tarif {{plan}}',
  restore: 'Kauf wiederherstellen',
  offline: 'Gehen Sie online, um Ihren Tarif zu ändern.',
  storeUnavailable: {
    title: 'In der App ist noch kein Abo möglich',
    message:
      'Die Zahlung über den App-Store ist nicht verfügbar. Schreiben Sie uns, wir richten Ihren Tarif ein.',
  },
  failures: {
    failed: 'Der Kauf hat nicht geklappt, Ihr Tarif ist unverändert. Versuchen Sie es erneut.',
    unavailable: 'Der App-Store ist nicht verfügbar. Ihr Tarif ist unverändert.',
    nothingToRestore: 'Dieses Store-Konto hat kein laufendes Abo.',
    invalidReceipt:
      'Relot konnte diesen Kauf nicht bestätigen. Wenden Sie sich an den Support, wir klären das.',
    unconfirmed:
      'Ihr Kauf ist gesichert, aber Relot war nicht erreichbar. Tippen Sie auf „Kauf wiederherstellen“, sobald Sie online sind.',
  },
  downgrade: {
    title: 'Zu Einzelladen wechseln?',
    message: 'Nichts wird gelöscht, und Sie können jederzeit zu Netzwerk wechseln.',
    members_one: '{{count, number}} weitere Person kann dann nur noch lesen',
    members_other: '{{count, number}} weitere Personen können dann nur noch lesen',
    locations: 'Nur ein Standort nimmt neue Artikel auf',
    locationsDetail:
      'Sie wählen ihn gleich. Ware an anderen Standorten lässt sich weiter verkaufen oder dorthin umlagern.',
    confirm: 'Weiter',
  },
  primaryLocation: {
    label: 'Hauptstandort',
    hint: 'Neue Artikel kommen hierher. Ware an anderen Standorten lässt sich weiter verkaufen oder hierher umlagern.',
  },
  denied: {
    askOwner: '{{explanation}} Bitten Sie den Inhaber, den Tarif zu wechseln.',
    expired: {
      title: 'Ihr Tarif ist abgelaufen',
      message:
        'Für neue Artikel und Verkäufe brauchen Sie einen Tarif. Ansehen, Exportieren, Erstatten und Auszahlen geht weiterhin.',
      staffMessage:
        'Für neue Artikel und Verkäufe ist ein Tarif nötig. Bitten Sie den Inhaber, einen zu wählen.',
    },
    memberLimit: {
      title: 'Tarif wechseln für Ihr Team',
      message:
        'Der Tarif Einzelladen gilt für eine Person. Netzwerk bietet Platz für Ihr ganzes Team.',
    },
    locationLimit: {
      title: 'Tarif wechseln für mehr Standorte',
      message: 'Der Tarif Einzelladen hat einen Standort, Netzwerk beliebig viele.',
    },
    readOnly: {
      title: 'Sie können nur lesen',
      message:
        'Im Tarif Einzelladen kann eine Person Änderungen vornehmen, im Tarif Netzwerk jede.',
    },
    primaryLocation: {
      title: 'Ein Standort nimmt neue Ware auf',
      message:
        'Im Tarif Einzelladen kommen Artikel an Ihren Hauptstandort. Mit Netzwerk nutzen Sie alle.',
    },
  },
};
