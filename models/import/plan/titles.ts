import { foldText } from '../../text';
import { onceEach } from '../table';

const wordsOf = (title: string): string[] => foldText(title).match(/[\p{L}\p{N}]+/gu) ?? [];

/** One letter added, dropped or replaced, or two swapped. In a short word or a number that names something else. */
function isTypoOf(a: string, b: string): boolean {
  if (Math.max(a.length, b.length) < 4 || /\d/.test(a + b)) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restAgrees = (inA: number, inB: number): boolean => a.slice(at + inA) === b.slice(at + inB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
  return restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1) || isSwap;
}

const isSameWord = (a: string, b: string): boolean => a === b || isTypoOf(a, b);

/**
 * `typo`: the same words but for their spelling. `like`: one title has all the words of the other.
 * `related`: they share half their words.
 */
type Likeness = 'typo' | 'like' | 'related' | null;

function likenessOf(a: string[], b: string[]): Likeness {
  const [fewer, more] = a.length <= b.length ? [a, b] : [b, a];
  if (fewer.length === 0) return null;
  if (fewer.length === more.length && fewer.every((word, place) => isSameWord(word, more[place]))) return 'typo';
  const shared = fewer.filter((word) => more.some((other) => isSameWord(word, other))).length;
  return shared === fewer.length ? 'like' : 2 * shared >= more.length ? 'related' : null;
}

export function titleComparer(): (a: string, b: string) => Likeness {
  const words = onceEach(wordsOf);
  return (a, b) => likenessOf(words(a), words(b));
}
