import { groupBy } from '../lists';
import { initialsOf } from '../text';

interface Named {
  id: string;
  name: string;
}

function spelt(name: string, ofFirst: number, ofLast: number): string {
  const words = name.trim().split(/\s+/);
  const start = (word: string, letters: number): string =>
    initialsOf(word) + Array.from(word).slice(1, letters).join('');
  if (words.length === 1) return start(words[0], Math.max(ofFirst, ofLast));
  return start(words[0], ofFirst) + start(words[words.length - 1], ofLast);
}

/** How many letters of the first and the last name to try, shortest first. */
const LETTERS = [
  [1, 1],
  [2, 1],
  [1, 2],
  [3, 1],
  [1, 3],
  [2, 2],
];

/** Initials by id. Those who share theirs get the fewest letters that tell them apart (JuO, JoO), or else a number. */
export function ownerTags(people: readonly Named[]): Map<string, string> {
  const tags = new Map<string, string>();
  for (const [initials, alike] of groupBy(people, ({ name }) => initialsOf(name))) {
    const spellings = LETTERS.map(([first, last]) => alike.map(({ name }) => spelt(name, first, last)));
    const distinct = spellings.find((each) => new Set(each).size === alike.length);
    alike.forEach(({ id }, index) => tags.set(id, distinct?.[index] ?? `${initials}${index + 1}`));
  }
  return tags;
}
