import type { Translation } from '../translation';

export const exportMessages: Translation<'export'> = {
  title: 'Export',
  dataSet: 'Daten',
  dataSets: {
    'sale-lines': { title: 'Verkäufe nach Position', caption: 'Eine Zeile je verkauftem Artikel' },
    sales: { title: 'Verkäufe nach Beleg', caption: 'Eine Zeile je Beleg, mit Zahlungsart' },
    refunds: { title: 'Erstattungen', caption: 'Eine Zeile je erstattetem Artikel' },
    items: { title: 'Artikel', caption: 'Was im Zeitraum im Laden war' },
    payouts: { title: 'Auszahlungen', caption: 'Eine Zeile je Zahlung an Einlieferer' },
    'consignor-balances': {
      title: 'Salden der Einlieferer',
      caption: 'Anfangssaldo, Bewegungen und Endsaldo',
    },
    'day-closes': {
      title: 'Abschlüsse',
      caption: 'Bargeld in Soll und Ist, Summen je Zahlungsart',
    },
    'vat-summary': { title: 'MwSt.-Übersicht', caption: 'Umsatz und MwSt. nach Regelung und Satz' },
  },
  allItems: 'Alle Artikel, unabhängig vom Zeitraum',
  counting: 'Wird gezählt…',
  rowCount_one: '{{count, number}} Zeile',
  rowCount_other: '{{count, number}} Zeilen',
  noRows: 'Die Datei enthielte nur Überschriften. Wählen Sie einen anderen Zeitraum.',
  writing: 'Datei wird erstellt',
  writtenRowCount_one: '{{count, number}} Zeile geschrieben',
  writtenRowCount_other: '{{count, number}} Zeilen geschrieben',
  dialect: 'Trennzeichen',
  dialects: {
    comma: { label: 'Komma', hint: '12.50, wie Excel es in Großbritannien und den USA erwartet.' },
    semicolon: { label: 'Semikolon', hint: '12,50, wie Excel es fast überall in Europa erwartet.' },
  },
  share: 'CSV exportieren',
  failed:
    'Der Export ist fehlgeschlagen. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  sync: {
    running: 'Dieser Zeitraum läuft noch',
    runningMessage: 'Die Datei enthält, was bisher auf diesem Gerät angekommen ist.',
    own: 'Dieses Gerät wurde seit Ende des Zeitraums nicht synchronisiert',
    ownMessage:
      'Zuletzt synchronisiert am {{time}}. Gehen Sie zuerst online, sonst können Daten fehlen.',
    unknown: 'Andere Geräte ließen sich nicht prüfen',
    unknownMessage:
      'Sie können trotzdem exportieren. Dort nicht synchronisierte Verkäufe fehlen dann.',
    stale_one: '{{count, number}} Gerät wurde seit Ende des Zeitraums nicht synchronisiert',
    stale_other: '{{count, number}} Geräte wurden seit Ende des Zeitraums nicht synchronisiert',
    device: '{{name}}: zuletzt am {{time}}',
    staleMessage: 'Öffnen Sie Relot dort mit Internetverbindung, sonst können Verkäufe fehlen.',
  },
  vat: {
    title: 'MwSt. im Zeitraum',
    standard: 'Regelbesteuert, {{rate}}',
    margin: 'Differenzbesteuert, {{rate}}',
    refunded: 'Auf Erstattungen',
    total: 'MwSt.',
    missingCost_one: '{{count, number}} Position ohne Einkaufspreis',
    missingCost_other: '{{count, number}} Positionen ohne Einkaufspreis',
    missingCostMessage:
      'Ohne Einkaufspreis wird der ganze Preis als Marge versteuert. Der Export der Verkäufe nach Position markiert sie unter „cost_missing“.',
  },
};
