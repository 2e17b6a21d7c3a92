export type ImportKind = 'items' | 'consignors';

const ACCOUNT_HEADERS =
  'account #|account|account number|account no|consignor id|consignor #|consignor number|numero deposant|n° deposant|kundennummer|kundennr|anbieternummer';

/**
 * The headers of each field, most specific first. They are compared by `normalizeHeader`.
 * A new header for a field that `planItems` derives ids from duplicates the items of an earlier import.
 */
const ITEM_HEADERS = {
  title:
    'title|item name|entry name|product name|item title|titre|titel|designation|bezeichnung|artikelname|artikelbezeichnung|nom de l article|nom du produit|libelle|name|nom|item|product|article|produit|artikel|produkt|item description',
  price:
    'price|variant price|selling price|sale price|sales price|retail price|tag price|unit price|default price|asking price|price incl vat|price inc vat|price incl tax|prix|prix de vente|prix ttc|prix unitaire|preis|verkaufspreis|vk|vk preis|einzelpreis|retail',
  cost: 'cost|default unit cost|cost per item|unit cost|cost price|purchase price|price paid|cout|prix d achat|cout d achat|einkaufspreis|ek|ek preis|kosten',
  sku: 'sku|variant sku|sid|item #|item number|item no|item id|item code|ugs|reference|ref|code article|artikelnummer|artikelnr|art nr',
  barcode:
    'barcode|variant barcode|barcode/qr1-data|gtin|ean|ean13|upc|isbn|code-barres|code barre|strichcode',
  quantity:
    'quantity|current quantity|variant inventory qty|inventory quantity|in stock|qty|stock|on hand|quantite|qte|en stock|menge|anzahl|bestand|lagerbestand|auf lager|stuck',
  category:
    'category|categories|reporting category|type|product type|product category|categorie|rayon|kategorie|warengruppe',
  subcategory: 'subcategory|sous-categorie|unterkategorie',
  brand: 'brand|designer|marque|marke|hersteller',
  size: 'size|taille|pointure|grosse|groesse',
  condition: 'condition|etat|zustand',
  notes:
    'notes|note|comments|comment|remarques|remarque|commentaire|notizen|notiz|bemerkung|bemerkungen|description|beschreibung',
  intakeDate:
    'intake date|date received|received|date in|date added|date de depot|date d entree|eingangsdatum|eingang|annahmedatum|date|datum',
  location: 'location|store|emplacement|lieu|magasin|boutique|standort|filiale',
  container:
    'container|box|bin|shelf|rail|primary folder|contenant|bac|etagere|behalter|kiste|regal|lagerort',
  containerCode: 'container code',
  consignor:
    'consignor|consignor name|consigner|deposant|deposante|kommittent|einlieferer|anbieter',
  account: ACCOUNT_HEADERS,
  email: 'consignor email',
  phone: 'consignor phone',
  vendor: 'vendor|default vendor name|supplier|fournisseur|lieferant',
  commission: 'commission pct|commission|commission rate|shop share|store share|provision',
  consignorShare: 'consignor share|consignor split|part deposant|anbieteranteil',
  split: 'split|share|percentage|pourcentage|repartition|anteil',
  status: 'status|statut',
  soldDate:
    'sold date|date sold|sold on|date de vente|vendu le|verkaufsdatum|verkauft am|sold|vendu|verkauft|sold for|sold price|price sold',
  removedDate: 'removed date',
  removalReason: 'removal reason',
  currency: 'currency|devise|wahrung',
  variant: 'variation name|option1 value|option2 value|option3 value|variant|variante',
  variantName: 'option1 name|option2 name|option3 name',
  handle: 'handle|url handle',
  entryType: 'entry type',
};

const CONSIGNOR_HEADERS = {
  name: `${ITEM_HEADERS.consignor}|name|full name|nom complet|vendor|company`,
  firstName: 'first name|prenom|vorname',
  lastName: 'last name|surname|nom|nom de famille|nachname',
  balance:
    'opening balance|balance|balance due|current balance|account balance|closing|amount owed|solde|solde initial|saldo|guthaben|kontostand|anfangssaldo',
  email: 'email|email address|consignor email|courriel|adresse e-mail|e-mail-adresse|mail',
  phone:
    'phone|phone number|consignor phone|telephone|tel|mobile|portable|telefon|telefonnummer|handy',
  iban: 'iban',
  address:
    'address|adresse|anschrift|address 1|address 2|street|rue|strasse|zip|postcode|postal code|code postal|plz|city|ville|ort|state',
  account: ACCOUNT_HEADERS,
  currency: ITEM_HEADERS.currency,
};

export type ImportField = keyof typeof ITEM_HEADERS | keyof typeof CONSIGNOR_HEADERS;

export const HEADERS_BY_KIND: Record<ImportKind, Partial<Record<ImportField, string>>> = {
  items: ITEM_HEADERS,
  consignors: CONSIGNOR_HEADERS,
};

/** Fields whose value is joined from several columns. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = ['variant', 'variantName', 'address'];

export function listFields(kind: ImportKind): ImportField[] {
  return Object.keys(HEADERS_BY_KIND[kind]) as ImportField[];
}
