/** A seeded source of chance, so that the same seed gives the same made-up plan. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to 1. The steps are those of the SplitMix32 generator. */
  next(): number {
    let bits = (this.state = (this.state + 0x9e3779b9) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return least + Math.floor(this.next() * (most - least + 1));
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)];
  }

  /** In the shape of a version 4 UUID. */
  id(): string {
    const hex = (): string =>
      this.between(0, 2 ** 32 - 1)
        .toString(16)
        .padStart(8, '0');
    const digits = hex() + hex() + hex() + hex();
    const variant = '89ab'[parseInt(digits[16], 16) % 4];
    return `${digits.slice(0, 8)}-${digits.slice(8, 12)}-4${digits.slice(13, 16)}-${variant}${digits.slice(17, 20)}-${digits.slice(20)}`;
  }
}
