import { normalizeSearchText } from '@/domain/text';

/** Returns a lookup of the key whose `|`-separated words include a cell's text. */
function createWordMatcher<Key extends string>(
  wordsByKey: Record<Key, string>,
): (text: string) => Key | undefined {
  const keysByWord = new Map(
    (Object.keys(wordsByKey) as Key[]).flatMap((key) =>
      wordsByKey[key].split('|').map((word) => [word, key] as const),
    ),
  );
  return (text) => keysByWord.get(normalizeSearchText(text).replace(/[_-]/g, ' '));
}

export const matchCondition = createWordMatcher({
  new: 'new|nwt|new with tags|brand new|neuf|neuve|neuf avec etiquette|neu|neu mit etikett',
  excellent:
    'excellent|like new|very good|mint|comme neuf|tres bon|tres bon etat|excellent etat|neuwertig|wie neu|sehr gut',
  good: 'good|used|bon|bon etat|gut|gebraucht',
  fair: 'fair|acceptable|worn|poor|correct|etat correct|satisfaisant|use|akzeptabel|befriedigend',
});

export const matchStatus = createWordMatcher({
  in_stock:
    'in stock|active|available|for sale|reserved|on hold|en stock|en vente|disponible|reserve|auf lager|verfugbar|reserviert|aktiv',
  draft: 'draft|archived|inactive|unlisted|brouillon|entwurf',
  sold: 'sold|paid|vendu|vendue|verkauft',
  returned_to_consignor: 'returned to consignor|returned|rendu|restitue|zuruckgegeben|abgeholt',
  removed: 'removed|donated|lost|damaged|retire|donne|entfernt|gespendet',
});

export const matchRemovalReason = createWordMatcher({
  damaged: 'damaged',
  lost: 'lost',
  donated: 'donated|donne|gespendet',
  other: 'other',
});

export const matchVariantWord = createWordMatcher({
  size: 'size|taille|pointure|grosse',
  default: 'regular|default title|standard|normal',
});
