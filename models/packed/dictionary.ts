/** Gives each distinct text a small number. 0 stands for none. */
export class Dictionary {
  readonly words: string[] = [];
  private readonly numbers = new Map<string, number>();

  numberOf = (word: string | null): number => {
    if (word === null) return 0;
    let number = this.numbers.get(word);
    if (number === undefined) this.numbers.set(word, (number = this.words.push(word)));
    return number;
  };
}

/** Data that is cut off, is not ours, or does not fit its schema. */
export class MalformedData extends Error {}

export function wordAt<Word>(words: readonly Word[], number: number): Word {
  const word = words[number - 1];
  if (word === undefined) throw new MalformedData('A number is outside its dictionary');
  return word;
}

export const wordOrNull = (words: readonly string[], number: number): string | null =>
  number === 0 ? null : wordAt(words, number);
