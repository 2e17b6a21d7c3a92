import { friendlyFormatIBAN, isValidIBAN } from 'ibantools';

/** Returns the electronic form of a typed or pasted IBAN, or null when it is invalid. */
export function parseIban(text: string): string | null {
  const iban = text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^IBAN/, '');
  return isValidIBAN(iban) ? iban : null;
}

/** Writes `iban` in groups of four. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}
