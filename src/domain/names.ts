import { normalizeSearchText } from './text';

const NUMBER_WIDTH = 10;

/** Keys in binary order give the order of `compareNames`. */
export function getSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

function compareKeys(firstKey: string, secondKey: string): number {
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Ignores case and accents, and orders numbers by value: `Box 2` precedes `Box 10`. */
export function compareNames(first: { name: string }, second: { name: string }): number {
  return compareKeys(getSortKey(first.name), getSortKey(second.name));
}

export function isSameName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}
