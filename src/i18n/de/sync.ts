import type { Translation } from '../translation';

export const syncMessages: Translation<'sync'> = {
  banner: {
    offline: 'Offline',
    offlineWithChanges_one: 'Offline · {{count, number}} Änderung wartet',
    offlineWithChanges_other: 'Offline · {{count, number}} Änderungen warten',
    unsynced_one: '{{count, number}} Änderung wartet',
    unsynced_other: '{{count, number}} Änderungen warten',
    rejected_one: '{{count, number}} Änderung wurde abgelehnt',
    rejected_other: '{{count, number}} Änderungen wurden abgelehnt',
    unreachable: 'Server nicht erreichbar · Neuer Versuch',
  },
  chip_one: '{{count, number}} Sync-Hinweis',
  chip_other: '{{count, number}} Sync-Hinweise',
  title: 'Sync',
  syncNow: 'Synchronisieren',
  states: {
    offline: {
      title: 'Sie sind offline',
      message:
        'Arbeiten Sie weiter. Alles wird auf diesem Gerät gespeichert und gesendet, sobald Sie online sind.',
    },
    rejected: {
      title: 'Nicht alles wurde angenommen',
      message: 'Es ist weiter auf diesem Gerät gespeichert. Unten steht, was zu tun ist.',
    },
    failed: {
      title: 'Server nicht erreichbar',
      message: 'Alles ist auf diesem Gerät gespeichert, und Relot versucht es weiter.',
    },
    sending: {
      title: 'Änderungen werden gesendet',
      message: 'Sie können währenddessen weiterarbeiten.',
    },
    synced: { title: 'Alles aktuell', message: 'Ihre Änderungen sind auf dem Server.' },
  },
  lastSync: 'Letzter Sync',
  never: 'Noch nie',
  waitingChanges: 'Wartende Änderungen',
  waitingPhotos: 'Wartende Fotos',
  reset: {
    title: 'Die Daten dieses Geräts wurden neu geladen',
    message:
      'Seine Kopie des Ladens ließ sich nicht mehr öffnen. Nicht synchronisierte Änderungen sind verloren. Prüfen Sie Ihre letzten Verkäufe.',
  },
  sections: { rejected: 'Abgelehnt', conflict: 'Anderswo geändert', pending: 'Wartend' },
  dismiss: 'Ausblenden',
  dismissAll: 'Alle ausblenden',
  review: 'Prüfen',
  upgrade: 'Tarife ansehen',
  discard: {
    action: 'Verwerfen',
    confirm: 'Änderung verwerfen',
    title: 'Diese Änderung verwerfen?',
    createMessage: '„{{name}}“ gibt es nur auf diesem Gerät und wird gelöscht.',
    updateMessage: '„{{name}}“ wird auf den Stand des Servers zurückgesetzt.',
    done: 'Änderung verworfen',
  },
  consignorKept:
    'Zu diesem Einlieferer können Verkäufe und Auszahlungen gehören, daher bleibt dies auf dem Gerät, bis es angenommen wird.',
  paymentKept: 'Es ist Geld geflossen, daher bleibt dies auf dem Gerät, bis es angenommen wird.',
  operations: {
    create: 'Angelegt',
    update: 'Geändert',
    delete: 'Gelöscht',
    refresh: 'Änderung verworfen',
  },
  entities: {
    shop: 'Ladendaten',
    location: 'Standort',
    category: 'Kategorie',
    container: 'Lagerplatz',
    item: 'Artikel',
    consignor: 'Einlieferer',
    contract: 'Vertrag',
    sale: 'Verkauf',
    saleLine: 'Verkaufter Artikel',
    refund: 'Erstattung',
    refundLine: 'Doppelte Erstattung',
    payout: 'Auszahlung',
    consignorAdjustment: 'Anpassung',
    heldCart: 'Geparkter Warenkorb',
    cashMovement: 'Einlage oder Entnahme',
    registerClosing: 'Tagesabschluss',
  },
  reasons: {
    plan_expired:
      'Der Tarif des Ladens ist abgelaufen. Dies wird erneut gesendet, sobald der Inhaber einen Tarif bucht.',
    plan_limit: 'Der Tarif des Ladens erlaubt das nicht. Der Tarif Netzwerk schon.',
    role_forbidden: 'Das können nur Inhaber.',
    member_removed: 'Sie gehören nicht mehr zum Team dieses Ladens.',
    invalid_change:
      'Der Server konnte diese Änderung nicht lesen. Aktualisieren Sie Relot und versuchen Sie es erneut.',
    unknown_reference: 'Dafür fehlt etwas, das ein anderes Gerät noch nicht synchronisiert hat.',
    item_already_sold: 'Ein Artikel darin war schon auf einem anderen Gerät verkauft worden.',
    item_unknown:
      'Der Verkauf ist gespeichert, aber einer seiner Artikel ist noch nicht auf dem Server.',
    barcode_taken:
      'Ein anderer Artikel hat denselben Barcode, daher wurde dieser ohne gespeichert.',
    row_in_use:
      'Der Eintrag wird auf einem anderen Gerät verwendet und wurde daher nicht gelöscht.',
    row_deleted: 'Der Eintrag war auf einem anderen Gerät gelöscht worden und bleibt gelöscht.',
    last_location: 'Der letzte Standort des Ladens lässt sich nicht löschen.',
    category_cycle: 'Die Kategorie wäre in sich selbst gelandet und wurde daher nicht verschoben.',
    currency_fixed: 'Der Laden hat schon Artikel, daher bleibt die Währung unverändert.',
    line_already_refunded: 'Ein Artikel darin war schon auf einem anderen Gerät erstattet worden.',
    already_resolved:
      'Das war schon auf einem anderen Gerät entschieden worden. Diese Entscheidung gilt.',
    contract_signed: 'Der Vertrag war schon unterzeichnet und bleibt daher unverändert.',
    item_on_other_contract: 'Ein Artikel darin steht schon in einem anderen Vertrag.',
    duplicate_payout:
      'Ein anderes Gerät hat dieselben Verkäufe ausgezahlt. Prüfen Sie beide Auszahlungen.',
    payout_already_voided: 'Die Auszahlung war schon auf einem anderen Gerät storniert worden.',
  },
};
