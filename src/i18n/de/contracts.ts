import type { Translation } from '../translation';

export const contractsMessages: Translation<'contracts'> = {
  title: 'Verträge',
  new: 'Neuer Vertrag',
  edit: 'Vertrag bearbeiten',
  commission: 'Provision',
  duration: 'Laufzeit',
  unsoldItems: 'Unverkaufte Artikel',
  dayCount_one: '{{count, number}} Tag',
  dayCount_other: '{{count, number}} Tage',
  status: { draft: 'Entwurf', signed: 'Unterzeichnet', expired: 'Abgelaufen', closed: 'Beendet' },
  daysLeft_one: 'Noch {{count, number}} Tag',
  daysLeft_other: 'Noch {{count, number}} Tage',
  unsoldRules: { return: 'Rückgabe', donate: 'Spenden', reduce_price: 'Reduzieren' },
  unsoldClauses: {
    return: 'Bei Vertragsende unverkaufte Artikel gehen an den Einlieferer zurück.',
    donate: 'Bei Vertragsende unverkaufte Artikel darf der Laden spenden.',
    reduce_price:
      'Bei Vertragsende unverkaufte Artikel bleiben zu einem reduzierten Preis im Verkauf.',
  },
  attention: {
    badge: '{{count, number}} abgelaufen',
    expired_one: '{{count, number}} Vertrag abgelaufen',
    expired_other: '{{count, number}} Verträge abgelaufen',
    endingSoon_one: '{{count, number}} Vertrag endet bald',
    endingSoon_other: '{{count, number}} Verträge enden bald',
  },
  list: {
    filterLabel: 'Anzeigen',
    filters: { all: 'Alle', attention: 'Zu erledigen', draft: 'Entwürfe' },
    ends: 'Bis {{date}}',
    ended: 'Endete {{date}}',
    created: 'Erstellt {{date}}',
    chooseConsignor: 'Für wen?',
    empty: {
      all: {
        title: 'Noch keine Verträge',
        message:
          'Ein Vertrag nennt die Artikel eines Einlieferers, Ihre Provision und die Laufzeit.',
      },
      attention: {
        title: 'Nichts zu entscheiden',
        message:
          'Ein Vertrag mit unverkauften Artikeln erscheint hier ab einer Woche vor seinem Ende.',
      },
      draft: {
        title: 'Keine Entwürfe',
        message: 'Hier wartet ein Vertrag, bis Sie ihn als unterzeichnet markieren.',
      },
    },
  },
  selection: {
    count: '{{selectedCount, number}} von {{totalCount, number}} gewählt',
    selectAll: 'Alle',
    selectNone: 'Keine',
    required: 'Wählen Sie mindestens einen Artikel.',
    unavailable:
      'Einige dieser Artikel haben sich gerade geändert. Prüfen Sie die Liste und versuchen Sie es erneut.',
  },
  form: {
    durationDays: 'Laufzeit (Tage)',
    durationInvalid: 'Geben Sie ganze Tage von 1 bis {{limit, number}} ein.',
    tooManyItems:
      'Ein Vertrag umfasst höchstens {{limit, number}} Artikel. Nehmen Sie den Rest in einen weiteren auf.',
    itemCaption: '{{sku}} · {{commission}}',
    override: '{{commission}} für alle Artikel verwenden',
    overrideHint_one: 'Sonst behält {{count, number}} Artikel seine eigene Provision.',
    overrideHint_other: 'Sonst behalten {{count, number}} Artikel ihre eigene Provision.',
    preview: 'Speichern und ansehen',
    noItemsTitle: 'Keine Artikel für einen Vertrag',
    noItemsMessage:
      '{{name}} hat nichts im Bestand, was nicht schon in einem laufenden Vertrag steht.',
    notDraftTitle: 'Kein Entwurf mehr',
    notDraftMessage:
      'Dieser Vertrag wurde unterzeichnet oder gelöscht, vielleicht auf einem anderen Gerät.',
  },
  detail: {
    itemShare: 'Anteil {{share}}',
    markSigned: 'Ist unterzeichnet',
    printLabels: 'Etiketten drucken',
    decide: 'Restware klären',
    openConsignor: 'Einlieferer öffnen',
    deleteDraft: 'Entwurf löschen',
    leftOut_one: '{{count, number}} Artikel entfällt',
    leftOut_other: '{{count, number}} Artikel entfallen',
    leftOutHint_one: 'Er ist nicht mehr im Laden oder steht inzwischen in einem anderen Vertrag.',
    leftOutHint_other:
      'Sie sind nicht mehr im Laden oder stehen inzwischen in einem anderen Vertrag.',
    noAddress: 'Die Anschrift des Einlieferers fehlt',
    unsold_one: '{{count, number}} Artikel ist unverkauft',
    unsold_other: '{{count, number}} Artikel sind unverkauft',
    endsOn: 'Der Vertrag endet am {{date}}.',
    endedOn: 'Der Vertrag endete am {{date}}.',
  },
  sign: {
    title: '{{number}} als unterzeichnet markieren?',
    message:
      'Er läuft von heute bis zum {{date}}. Bedingungen, Artikel und Preise lassen sich danach nicht mehr ändern.',
    confirm: 'Ja, unterzeichnet',
    done: 'Vertrag {{number}} unterzeichnet',
  },
  delete: {
    title: 'Entwurf {{number}} löschen?',
    message: 'Der Entwurf wird endgültig gelöscht. Seine Artikel bleiben im Bestand.',
    done: 'Entwurf {{number}} gelöscht',
  },
  unsold: {
    actionLabel: 'Was damit geschieht',
    agreed: 'Vereinbart: {{clause}}',
    reduction: 'Reduzieren um',
    reductionInvalid: 'Geben Sie einen Prozentsatz über 0 und unter 100 ein.',
    actions: {
      return_one: '{{count, number}} Artikel zurückgeben',
      return_other: '{{count, number}} Artikel zurückgeben',
      donate_one: '{{count, number}} Artikel spenden',
      donate_other: '{{count, number}} Artikel spenden',
      reduce_price_one: '{{count, number}} Preis reduzieren',
      reduce_price_other: '{{count, number}} Preise reduzieren',
    },
    confirmTitle: '{{action}}?',
    confirmMessages: {
      return: 'Die Auswahl verlässt Ihren Bestand und gilt als an {{name}} zurückgegeben.',
      donate:
        'Die Auswahl verlässt Ihren Bestand und gilt als gespendet. {{name}} erhält dafür nichts.',
      reduce_price:
        'Die Auswahl bleibt um {{reduction}} reduziert im Verkauf. Der Anteil von {{name}} richtet sich nach dem neuen Preis.',
    },
    done: {
      return_one: '{{count, number}} Artikel zurückgegeben',
      return_other: '{{count, number}} Artikel zurückgegeben',
      donate_one: '{{count, number}} Artikel gespendet',
      donate_other: '{{count, number}} Artikel gespendet',
      reduce_price_one: '{{count, number}} Preis reduziert',
      reduce_price_other: '{{count, number}} Preise reduziert',
    },
    closedTitle: 'Vertrag beendet',
    closedMessage: 'Es ist über keinen Artikel mehr zu entscheiden.',
    runningTitle: 'Noch nichts zu entscheiden',
    runningMessage: 'Über unverkaufte Artikel entscheiden Sie nach Vertragsende.',
  },
  terms: {
    title: 'Vertragstext',
    label: 'Bedingungen',
    intro:
      'Diese Bedingungen stehen in jedem neuen Vertrag unter den Artikeln. Unterzeichnete Verträge behalten ihre Bedingungen.',
    hint: 'Der Standardtext ist ein Ausgangspunkt, keine Rechtsberatung.',
    required: 'Geben Sie Ihre Bedingungen ein oder verwenden Sie den Standardtext.',
    restore: 'Standardtext verwenden',
    saved: 'Vertragstext gespeichert',
  },
  document: {
    title: 'Kommissionsvertrag {{number}}',
    fileName: 'Vertrag {{number}}',
    consignor: 'Einlieferer',
    shop: 'Laden',
    signedOn: 'Unterzeichnet am',
    endsOn: 'Endet am',
    endsIfSignedToday: 'Ende bei Abschluss heute',
    sku: 'Art.-Nr.',
    item: 'Artikel',
    items: 'Artikel',
    price: 'Preis',
    share: 'Anteil des Einlieferers',
    totalShare: 'Anteil bei Verkauf aller Artikel',
    totalPrice_one: 'Preis für {{count, number}} Artikel',
    totalPrice_other: 'Preis für {{count, number}} Artikel',
    terms: 'Bedingungen',
    agreement_one:
      'Beide Parteien stimmen dem Vertrag {{number}} über {{count, number}} Artikel zu.',
    agreement_other:
      'Beide Parteien stimmen dem Vertrag {{number}} über {{count, number}} Artikel zu.',
    signatureLine: 'Ort, Datum und Unterschrift',
  },
  defaultTerms: [
    '1. Der Einlieferer versichert, zum Verkauf der aufgeführten Artikel berechtigt zu sein. Sie bleiben bis zum Verkauf sein Eigentum.',
    '2. Der Laden bietet die Artikel während der Vertragslaufzeit zu den aufgeführten Preisen an und darf Kunden einen angemessenen Rabatt gewähren.',
    '3. Beim Verkauf eines Artikels behält der Laden seine Provision vom tatsächlich gezahlten Preis ein. Der Rest ist der Anteil des Einlieferers.',
    '4. Der Laden zahlt den Anteil auf Verlangen bar oder per Überweisung mit einer Abrechnung aus. Wird ein Verkauf erstattet, wird der Anteil daran von der nächsten Auszahlung abgezogen.',
    '5. Der Laden behandelt die Kommissionsware mit derselben Sorgfalt wie seine eigene Ware.',
    '6. Der Einlieferer kann einen unverkauften Artikel jederzeit während der Öffnungszeiten abholen.',
  ].join('\n'),
};
