/** A deterministic pseudorandom generator (Mulberry32). Not for secrets. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  nextFloat(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFloat() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  nextDigits(digitCount: number): string {
    return Array.from({ length: digitCount }, () => this.nextInteger(0, 9)).join('');
  }

  nextUuid(): string {
    const nextHex = (digitCount: number): string =>
      this.nextInteger(0, 16 ** digitCount - 1)
        .toString(16)
        .padStart(digitCount, '0');
    return `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-8${nextHex(3)}-${nextHex(4)}${nextHex(8)}`;
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    return getElement(elements, this.nextInteger(0, elements.length - 1));
  }
}

/** Returns the element at `index`, wrapping around the end of `elements`. */
export function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements.at(index % elements.length);
  if (element === undefined) throw new RangeError(`elements has no value at index ${index}`);
  return element;
}
