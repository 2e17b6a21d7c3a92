import { normalizeSearchText } from './text';

const NUMBER_WIDTH = 10;

function getSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Ignores case and accents, and orders numbers by value: `Box 2` precedes `Box 10`. */
export function compareNames(first: { name: string }, second: { name: string }): number {
  const [firstKey, secondKey] = [getSortKey(first.name), getSortKey(second.name)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

export function isSameName(first: string, second: string): boolean {
  return normalizeSearchText(first) === normalizeSearchText(second);
}
