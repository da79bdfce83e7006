import type { Measure } from '@/models/board/textFit';

/** The font of every text, as in ui/plain.css. */
const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
/** For rounding, so that a line that only just fits is not counted on. */
const SPARE = 1.01;

export const MEASURES_EXACTLY = true;

export function measureText(fontSize: number, weight: 'normal' | 'bold'): Measure {
  const canvas = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  canvas.font = `${weight} ${fontSize}px ${SYSTEM_FONT}`;
  // A plan uses the same places, codes and words again and again.
  const known = new Map<string, number>();
  const widthOf: Measure = (text) => {
    let width = known.get(text);
    if (width === undefined) {
      const words = text.trim() ? text.split(' ') : [];
      width =
        words.length > 1
          ? words.reduce((sum, word) => sum + widthOf(word), (words.length - 1) * widthOf(' '))
          : canvas.measureText(text).width * SPARE;
      known.set(text, width);
    }
    return width;
  };
  return widthOf;
}
