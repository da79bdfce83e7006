import { expect, it } from 'vitest';
import { lineCount } from './textFit';

it.each([
  ['', 1],
  ['Pour decks', 1],
  ['Pour a deck', 2],
  ['Strip forms on the deck', 3],
  ['A counterweighted lift', 3],
  ['地下二階の配管工事と検査', 2],
])('wraps “%s” into %i lines of ten characters', (text, lines) => {
  expect(lineCount(text, (part) => part.length, 10)).toBe(lines);
});
