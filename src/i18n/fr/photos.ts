import type { Translation } from '../translation';

export const photosMessages: Translation<'photos'> = {
  add: 'Ajouter des photos',
  addWithCount: 'Ajouter des photos, {{photoCount, number}} sur {{limit, number}}',
  position: '{{position, number}} sur {{total, number}}',
  photoLabel: 'Photo {{position, number}} sur {{total, number}}',
  take: 'Prendre une photo',
  pick: 'Choisir dans la galerie',
  cover: 'Principale',
  makeCover: 'En faire la photo principale',
  moveEarlier: 'Avancer',
  moveLater: 'Reculer',
  delete: 'Supprimer la photo',
  reorderHint: 'Maintenez une photo et faites-la glisser pour la déplacer.',
  optionsHint: 'Ouvre les options pour la déplacer ou la supprimer',
  zoomHint: 'Ouvre la photo en plein écran',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  none: 'Aucune photo',
  unavailable: 'Cette photo n’est pas encore arrivée sur cet appareil',
  limitReached:
    'Un article peut avoir {{limit, number}} photos. Supprimez-en une pour en ajouter une autre.',
  addFailed: 'Une photo n’a pas pu être ajoutée. Réessayez, ou choisissez-en une autre.',
  cameraDenied: 'Relot n’a pas accès à l’appareil photo',
  cameraDeniedMessage:
    'Autorisez-le dans les réglages, ou choisissez des photos dans votre galerie.',
  openSettings: 'Ouvrir les réglages',
  upload: { waiting: 'En attente d’envoi', failed: 'Échec de l’envoi, nouvel essai' },
};
