import type { Measure } from '@/models/board/textFit';

/** A phone cannot measure text before it is drawn. These widths, in ems, are a little over those of its bold font. */
const EMS_BY_CHARACTERS: [string, number][] = [
  [" iíjlI.,:;'|!", 0.29],
  ['ftr-()/›·', 0.41],
  ['mwMW@%', 0.95],
  ['aáceéksvxyz', 0.58],
];
const EMS = new Map(EMS_BY_CHARACTERS.flatMap(([characters, ems]) => [...characters].map((each) => [each, ems])));

const FIRST_NOT_LATIN = '\u0370';
/** From here on come the scripts whose characters are as wide as they are tall, and emoji. */
const FIRST_WIDE = '\u0e00';

function emsOf(character: string): number {
  const known = EMS.get(character);
  if (known) return known;
  if (character >= FIRST_WIDE) return character.length > 1 ? 1.3 : 1.05;
  if (character >= FIRST_NOT_LATIN) return 0.75;
  return character === character.toLowerCase() ? 0.63 : 0.72;
}

export const MEASURES_EXACTLY: boolean = false;

export function measureText(fontSize: number, weight: 'normal' | 'bold'): Measure {
  const em = weight === 'bold' ? fontSize : 0.95 * fontSize;
  return (text) => em * Array.from(text, emsOf).reduce((sum, ems) => sum + ems, 0);
}
