import type { Translation } from '../translation';

export const photosMessages: Translation<'photos'> = {
  add: 'Fotos hinzufügen',
  addWithCount: 'Fotos hinzufügen, {{photoCount, number}} von {{limit, number}}',
  position: '{{position, number}} von {{total, number}}',
  photoLabel: 'Foto {{position, number}} von {{total, number}}',
  take: 'Foto aufnehmen',
  pick: 'Aus der Galerie wählen',
  cover: 'Titelbild',
  makeCover: 'Als Titelbild verwenden',
  moveEarlier: 'Nach vorn',
  moveLater: 'Nach hinten',
  delete: 'Foto löschen',
  reorderHint: 'Zum Umsortieren ein Foto halten und ziehen.',
  optionsHint: 'Öffnet Optionen zum Verschieben oder Löschen',
  zoomHint: 'Öffnet das Foto im Vollbild',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  none: 'Keine Fotos',
  unavailable: 'Dieses Foto ist noch nicht auf diesem Gerät angekommen',
  limitReached:
    'Ein Artikel kann {{limit, number}} Fotos haben. Löschen Sie eines, um ein neues hinzuzufügen.',
  addFailed:
    'Ein Foto ließ sich nicht hinzufügen. Versuchen Sie es erneut oder wählen Sie ein anderes.',
  cameraDenied: 'Relot darf die Kamera nicht verwenden',
  cameraDeniedMessage:
    'Erlauben Sie es in den Einstellungen oder wählen Sie Fotos aus der Galerie.',
  openSettings: 'Einstellungen öffnen',
  upload: { waiting: 'Wartet auf Upload', failed: 'Upload fehlgeschlagen, neuer Versuch' },
};
