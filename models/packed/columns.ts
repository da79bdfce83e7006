// A column is a list of whole numbers as base64 text: five bits to a character, and a sixth that says "more follow".
// It compresses to far less than JSON's digits and commas, and is quicker to read.
import { MalformedData } from './dictionary';

export const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const MORE = 32;

/** The value of each base64 character, by its code. */
export const SEXTETS: (number | undefined)[] = new Array(128).fill(undefined);
for (let value = 0; value < BASE64.length; value++) SEXTETS[BASE64.charCodeAt(value)] = value;

/** Keeps a time within what `Date` can show. */
const LARGEST = 8e15;

export class ColumnWriter {
  text = '';
  private readonly lastByKey: number[] = [];

  /** From 0 up. Not by bit operators, which would cut a time to 32 bits. */
  add(number: number): void {
    for (; number >= MORE; number = Math.floor(number / MORE)) this.text += BASE64[MORE + (number % MORE)];
    this.text += BASE64[number];
  }

  addSigned(number: number): void {
    this.add(number < 0 ? -2 * number - 1 : 2 * number);
  }

  /** For a number that is usually at or near the last one with this key: only the step is written. */
  addNear(number: number, key = 0): void {
    this.addSigned(number - (this.lastByKey[key] ?? 0));
    this.lastByKey[key] = number;
  }
}

/** Throws `MalformedData` past the column's end, and for text that no writer gives. */
export class ColumnReader {
  private place = 0;
  private readonly lastByKey: number[] = [];

  constructor(private readonly text: string) {}

  get isAtEnd(): boolean {
    return this.place === this.text.length;
  }

  next(): number {
    for (let number = 0, weight = 1; ; weight *= MORE) {
      const sextet = SEXTETS[this.text.charCodeAt(this.place++)];
      if (sextet === undefined) throw new MalformedData('A column is cut off');
      number += (sextet % MORE) * weight;
      if (!(number <= LARGEST)) throw new MalformedData('A number is too large');
      if (sextet < MORE) return number;
    }
  }

  nextSigned(): number {
    const number = this.next();
    return number % 2 === 0 ? number / 2 : -(number + 1) / 2;
  }

  nextNear(key = 0): number {
    const number = (this.lastByKey[key] ?? 0) + this.nextSigned();
    if (number < 0 || number > LARGEST) throw new MalformedData('A number is out of range');
    return (this.lastByKey[key] = number);
  }
}
