import { textOf } from './table';

const BULLET = /^[-*•·▪◦] /;

export const withoutBullet = (text: string): string => text.replace(BULLET, '');

/** The tab-separated cells of each pasted line that has any text, without a list's bullets. */
export const cellsOfLines = (text: string): string[][] =>
  text
    .split(/[\r\n\u2028]+/)
    .map((line, _, lines) =>
      line
        .split('\t')
        .map((cell) => (lines.length > 1 ? withoutBullet(textOf(cell)) : textOf(cell)))
        .filter(Boolean),
    )
    .filter((cells) => cells.length > 0);

export const linesOf = (text: string): string[] => cellsOfLines(text).map((cells) => cells.join(' '));
