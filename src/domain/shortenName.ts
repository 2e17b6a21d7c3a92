const MAX_LENGTH = 28;

/** Truncates a name or title, so that the sentence that quotes it fits a heading or a notice. */
export function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_LENGTH) return name;
  return `${characters.slice(0, MAX_LENGTH).join('').trim()}…`;
}
