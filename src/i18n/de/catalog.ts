import type { Translation } from '../translation';

export const catalogMessages: Translation<'catalog'> = {
  name: 'Name',
  nameRequired: 'Geben Sie einen Namen ein.',
  nameTaken: 'Dieser Name ist hier schon vergeben. Wählen Sie einen anderen.',
  itemCount_one: '{{count, number}} Artikel',
  itemCount_other: '{{count, number}} Artikel',
  empty: 'Leer',
  actionsFor: 'Aktionen für {{name}}',
  showItems: 'Artikel anzeigen',
  renameOrMove: 'Umbenennen oder verschieben',
  deleted: '„{{name}}“ gelöscht',
  deleteTitle: '„{{name}}“ löschen?',
  blockedTitle: 'Nicht löschbar: „{{name}}“',
  blockedMessage_one: 'Darin ist noch {{count, number}} Artikel. Verschieben Sie ihn zuerst.',
  blockedMessage_other: 'Darin sind noch {{count, number}} Artikel. Verschieben Sie diese zuerst.',
  categories: {
    title: 'Kategorien',
    field: 'Kategorie',
    new: 'Neue Kategorie',
    edit: 'Kategorie bearbeiten',
    addSubcategory: 'Unterkategorie anlegen',
    parent: 'Gehört zu',
    topLevel: 'Oberste Ebene',
    namePlaceholder: 'Mäntel',
    emptyTitle: 'Noch keine Kategorien',
    emptyMessage:
      'Gliedern Sie Ihren Bestand, um ihn zu filtern und zu sehen, was am besten läuft.',
    deleteMessage:
      'Verkaufte Artikel zeigen den Namen weiterhin. Unterkategorien rücken eine Ebene nach oben.',
  },
  containers: {
    title: 'Lagerplätze',
    field: 'Lagerplatz',
    new: 'Neuer Lagerplatz',
    edit: 'Lagerplatz bearbeiten',
    namePlaceholder: 'Ständer 4',
    moveHint: 'Seine Artikel ziehen mit um.',
    emptyTitle: 'Noch keine Lagerplätze',
    emptyMessage:
      'Ein Lagerplatz ist ein Ständer, ein Regal oder eine Kiste. Scannen Sie sein Etikett, um den Inhalt zu sehen.',
    deleteMessage:
      'Sein gedrucktes Etikett funktioniert dann nicht mehr. Verkaufte Artikel zeigen den Namen weiterhin.',
    showLabel: 'QR-Etikett',
    addItem: 'Neuer Artikel',
    noItemsTitle: 'Hier liegt nichts',
    noItemsMessage:
      'Legen Sie einen Artikel an oder verschieben Sie einen von seiner Seite aus hierher.',
  },
  locations: {
    title: 'Standorte',
    field: 'Standort',
    new: 'Neuer Standort',
    edit: 'Standort bearbeiten',
    namePlaceholder: 'Hauptstraße',
    rename: 'Name oder Adresse ändern',
    address: 'Adresse',
    thisDevice: 'Dieses Gerät',
    usePosition: 'Meine Position verwenden',
    positionSet: 'Position festgelegt',
    coordinates: '{{latitude}}, {{longitude}}',
    removePosition: 'Position entfernen',
    position: {
      denied: 'Relot darf Ihre Position nicht verwenden',
      unavailable: 'Ihre Position wurde nicht gefunden',
      fallback: 'Die eingegebene Adresse genügt.',
    },
    deleteMessage:
      'Seine leeren Lagerplätze werden mitgelöscht. Frühere Verkäufe zeigen den Namen weiterhin.',
    lastMessage:
      'Ein Laden braucht mindestens einen Standort. Dieser lässt sich daher nicht löschen.',
  },
};
