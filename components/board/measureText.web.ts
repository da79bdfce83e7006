import type { Measure } from '@/models/board/textFit';

/** What react-native-web gives every Text. */
export const SYSTEM_FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
/** For rounding, so that a line that only just fits is not counted on. */
const SPARE = 1.01;

export function measureText(fontSize: number, weight: 'normal' | 'bold'): Measure {
  const canvas = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  canvas.font = `${weight} ${fontSize}px ${SYSTEM_FONT}`;
  // A plan uses the same few hundred words again and again.
  const known = new Map<string, number>();
  const widthOf = (word: string): number => {
    if (!known.has(word)) known.set(word, canvas.measureText(word).width * SPARE);
    return known.get(word) as number;
  };
  return (text) => text.split(' ').reduce((width, word) => width + widthOf(' ') + widthOf(word), -widthOf(' '));
}
