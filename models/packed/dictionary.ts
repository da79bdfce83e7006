/** Data that is cut off, is not ours, or does not fit its schema. */
export class MalformedData extends Error {}

export function wordAt<Word>(words: readonly Word[], number: number): Word {
  const word = words[number - 1];
  if (word === undefined) throw new MalformedData('A number is outside its dictionary');
  return word;
}

export const wordOrNull = (words: readonly string[], number: number): string | null =>
  number === 0 ? null : wordAt(words, number);
