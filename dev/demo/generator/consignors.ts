import { composeIBAN } from 'ibantools';

import type { Schemas } from '@/api/types';
import { normalizeSearchText } from '@/domain/text';

import { type GeneratorContext, HISTORY_DAY_COUNT, SHOP_SETTINGS } from './context';
import { getElement } from './SeededRandom';

// The two lengths are coprime, so the first 47 × 45 index pairs are all distinct.
const FIRST_NAMES = (
  'Anna Lukas Sofie Mehmet Chloé Henrik Amara Tobias Ingrid Paolo Freya Jan Leila Oskar Marta ' +
  'Noah Yuki Felix Greta Samir Elin Moritz Zoë David Nina Emil Carla Piotr Hanna Björn Aylin ' +
  'Theo Lotte Rafael Mira Anton Ida Karim Elsa Viktor Ruth Nils Inès Kofi Merle Arne Priya'
).split(' ');
const LAST_NAMES = (
  'Weber Hoffmann Jensen Yılmaz Martin Dahl Okafor Krüger Nyström Ricci Petersen Novak Haddad ' +
  'Lund Kowalska Fischer Tanaka Brandt Schröder Mansour Berg Vogel Janssen Cohen Albers Sørensen ' +
  'Ferreira Zieliński Meyer Eklund Demir Hartmann Visser Moreno Kapoor Richter Holm Saleh Winter ' +
  'Horvat Lehmann Thomsen Laurent Mensah Behrens'
).split(' ');
const STREET_NAMES = ['Lindenweg', 'Am Deich', 'Birkenallee', 'Gartenstraße', 'Mühlenkamp'];

/** No German bank code starts with 9, so these valid IBANs belong to nobody. */
const UNASSIGNED_BANK_CODE = '90010010';
/** The German regulator reserves this range for fiction. */
const FICTIONAL_PHONE_PREFIX = '+49 40 66969';
const CONSIGNORS_PER_MISSING_IBAN = 6;

export function generateConsignors(context: GeneratorContext): Schemas['Consignor'][] {
  const { random } = context;
  const createdAt = context.getInstant(context.getDateBefore(HISTORY_DAY_COUNT + 90), 11);

  return Array.from({ length: context.size.consignorCount }, (_, index) => {
    const name = `${getElement(FIRST_NAMES, index)} ${getElement(LAST_NAMES, index)}`;
    const hasIban = (index + 1) % CONSIGNORS_PER_MISSING_IBAN !== 0;
    const bban = UNASSIGNED_BANK_CODE + random.nextDigits(10);
    return {
      id: random.nextUuid(),
      shopId: context.shopId,
      name,
      phone: FICTIONAL_PHONE_PREFIX + random.nextDigits(3),
      email: `${normalizeSearchText(name).replace(' ', '.')}@example.com`,
      iban: hasIban ? composeIBAN({ countryCode: 'DE', bban }) : null,
      address: `${random.pickElement(STREET_NAMES)} ${random.nextInteger(1, 90)}\n22${random.nextInteger(301, 769)} Hamburg`,
      createdAt,
      deletedAt: null,
    };
  });
}

export function buildParties(consignor: Schemas['Consignor']): Schemas['Parties'] {
  return {
    shopName: SHOP_SETTINGS.name,
    shopAddress: SHOP_SETTINGS.address,
    shopTaxNumber: SHOP_SETTINGS.taxNumber,
    consignorName: consignor.name,
    consignorAddress: consignor.address,
    consignorPhone: consignor.phone,
    consignorEmail: consignor.email,
  };
}
