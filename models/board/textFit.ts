/** The width of a text on one line. */
export type Measure = (text: string) => number;

/**
 * How many lines the text needs when it wraps at spaces, and inside any word that is longer than a line. The board
 * places every card before drawing it, so that it can draw only those in view.
 */
export function lineCount(text: string, widthOf: Measure, room: number): number {
  if (widthOf(text) <= room) return 1;
  const space = widthOf(' ');
  let lines = 0;
  let used = Infinity;
  const put = (width: number, before: number): void => {
    const fits = used + before + width <= room;
    used = fits ? used + before + width : width;
    if (!fits) lines += 1;
  };
  for (const word of text.split(' ')) {
    if (widthOf(word) <= room) {
      put(widthOf(word), space);
    } else {
      used = Infinity;
      for (const character of word) put(widthOf(character), 0);
    }
  }
  return lines;
}

/** How many lines pieces of these widths take, when each goes whole to the next line unless it fits. */
export function rowCount(widths: readonly number[], gap: number, room: number): number {
  let rows = 0;
  let used = Infinity;
  for (const width of widths) {
    const fits = used + gap + width <= room;
    used = fits ? used + gap + width : width;
    if (!fits) rows += 1;
  }
  return rows;
}
