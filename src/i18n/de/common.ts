import type { Translation } from '../translation';

export const commonMessages: Translation<'common'> = {
  appName: 'Relot',
  actions: {
    add: 'Anlegen',
    back: 'Zurück',
    cancel: 'Abbrechen',
    clear: 'Leeren',
    close: 'Schließen',
    delete: 'Löschen',
    done: 'Fertig',
    edit: 'Bearbeiten',
    goBack: 'Zurück',
    moreActions: 'Weitere Aktionen',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    scan: 'Scannen',
    search: 'Suchen',
    seeAll: 'Alle',
  },
  tabs: {
    dashboard: 'Start',
    inventory: 'Bestand',
    checkout: 'Kasse',
    sales: 'Verkäufe',
    more: 'Mehr',
  },
  moreSections: { consignment: 'Kommission', stock: 'Bestand', business: 'Geschäft' },
  roles: { owner: 'Inhaber', staff: 'Mitarbeiter' },
  backTo: 'Zurück zu {{screen}}',
  closeScreen: '{{screen}} schließen',
  fields: {
    all: 'Alle',
    none: 'Ohne',
    optional: 'Optional',
    choose: 'Auswählen',
    labelWithValue: '{{label}}: {{value}}',
    clearSearch: 'Suche leeren',
    noMatches: 'Kein Treffer für „{{query}}“.',
    noOptions: 'Noch nichts zur Auswahl.',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
  },
  keypad: { decimalSeparator: 'Dezimaltrennzeichen', backspace: 'Letzte Ziffer löschen' },
  validation: {
    tooLong: 'Verwenden Sie höchstens {{limit, number}} Zeichen.',
    amount: 'Geben Sie einen Betrag wie {{example}} ein.',
    amountTooLarge: 'Geben Sie höchstens {{limit}} ein.',
    percentage:
      'Geben Sie einen Prozentsatz von 0 bis 100 mit höchstens zwei Nachkommastellen ein.',
  },
  loading: 'Wird geladen',
  saveFailed: 'Speichern fehlgeschlagen. Ihre Eingaben sind noch da, versuchen Sie es erneut.',
  loadFailed: {
    title: 'Das wurde nicht geladen',
    message:
      'Nichts ist verloren. Versuchen Sie es erneut und starten Sie Relot neu, falls es wieder passiert.',
  },
  deleted: {
    title: 'Nicht mehr vorhanden',
    message: 'Das wurde gelöscht, vielleicht auf einem anderen Gerät.',
  },
  notAllowed: {
    title: 'Nur für Inhaber',
    message: 'Fragen Sie den Inhaber des Ladens, wenn Sie hier etwas brauchen.',
  },
  notFound: {
    title: 'Seite nicht gefunden',
    message: 'Dieser Link führt in Relot nirgendwohin.',
    action: 'Zum Start',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Alles Gespeicherte ist noch auf diesem Gerät.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben wurden nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
