import transliterate from '@sindresorhus/transliterate';
import { isSEPACountry, isValidBIC } from 'ibantools';

import { formatScaledDecimal } from './decimal';
import { parseIban } from './iban';

export const SEPA_CURRENCY = 'EUR';
export const MAX_SEPA_NAME_LENGTH = 70;
const MAX_REMITTANCE_LENGTH = 140;
/** The scheme's placeholder for a mandatory value that is not available. */
const NOT_PROVIDED = 'NOTPROVIDED';

export type IbanProblem = 'missing' | 'invalid' | 'outsideSepa';

/** A transfer in euros, with text that every SEPA bank accepts. */
export interface SepaTransfer {
  name: string;
  iban: string;
  amountCents: number;
  remittance: string;
}

/** Returns why no SEPA transfer can use `text` as its IBAN, or null when one can. */
export function findIbanProblem(text: string | null): IbanProblem | null {
  if (!text?.trim()) return 'missing';
  const iban = parseIban(text);
  if (!iban) return 'invalid';
  return isSEPACountry(iban.slice(0, 2)) ? null : 'outsideSepa';
}

/** Whether `bic` is well formed and from the country of `iban`. */
export function isBicOfIban(bic: string, iban: string): boolean {
  return isValidBIC(bic) && bic.slice(4, 6) === iban.slice(0, 2);
}

/** Reduces `text` to the basic Latin character set of SEPA. */
export function convertToSepaText(text: string, maxLength: number): string {
  const sepaText = transliterate(text, {
    customReplacements: [
      ['&', '+'],
      ['’', "'"],
    ],
  })
    .replace(/[^A-Za-z0-9/?:().,'+-]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
  return sepaText || NOT_PROVIDED;
}

/** Returns null when `iban` cannot receive a SEPA transfer. */
export function createSepaTransfer(
  transfer: Omit<SepaTransfer, 'iban'> & { iban: string | null },
): SepaTransfer | null {
  const iban = parseIban(transfer.iban ?? '');
  if (!iban || findIbanProblem(iban)) return null;
  return {
    name: convertToSepaText(transfer.name, MAX_SEPA_NAME_LENGTH),
    iban,
    amountCents: transfer.amountCents,
    remittance: convertToSepaText(transfer.remittance, MAX_REMITTANCE_LENGTH),
  };
}

/** Returns the content of an EPC QR code (EPC069-12). Version 002 needs no BIC. */
export function formatEpcPayload({ name, iban, amountCents, remittance }: SepaTransfer): string {
  const [bic, purposeCode, creditorReference] = ['', '', ''];
  const amount = SEPA_CURRENCY + formatScaledDecimal(amountCents, 2, '.');
  const header = ['BCD', '002', '1', 'SCT'];
  return [...header, bic, name, iban, amount, purposeCode, creditorReference, remittance].join(
    '\n',
  );
}
