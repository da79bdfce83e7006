/**
 * The board places every card before drawing it, so that it can draw only those in view. That takes the height of text
 * without measuring it. These widths, in ems, are a little more than those of the bold system fonts.
 */
const EMS_BY_CHARACTERS: [string, number][] = [
  [" iíjlI.,:;'|!", 0.28],
  ['ftr-()/›·', 0.38],
  ['mwMW@%', 0.9],
  ['aáceéksvxyz', 0.555],
];
const EMS = new Map(EMS_BY_CHARACTERS.flatMap(([characters, ems]) => [...characters].map((each) => [each, ems])));

/** From here on come the scripts whose characters are as wide as they are tall, and emoji. */
const FIRST_WIDE = '\u0e00';

function emsOf(character: string): number {
  const known = EMS.get(character);
  if (known) return known;
  if (character >= FIRST_WIDE) return character.length > 1 ? 1.3 : 1.05;
  if (character > '\u036f') return 0.75;
  return character === character.toLowerCase() ? 0.59 : 0.7;
}

export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * fontSize;
}

/** How many lines the text needs when it wraps at spaces, and inside any word that is longer than a line. */
export function lineCount(text: string, fontSize: number, width: number): number {
  const room = Math.max(width, 2 * fontSize);
  const space = textWidth(' ', fontSize);
  let lines = 0;
  let used = Infinity;
  for (const word of text.split(' ')) {
    const size = textWidth(word, fontSize);
    if (used + space + size <= room) {
      used += space + size;
    } else if (size <= room) {
      lines += 1;
      used = size;
    } else {
      // A broken word leaves up to a character unused on each line.
      lines += Math.ceil(size / (room - fontSize));
      used = size % (room - fontSize);
    }
  }
  return lines;
}
