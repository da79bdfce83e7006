/** Pages of HTML for a printer or a PDF. */
export interface Printout {
  /** The document's name, fit to be a file's. */
  name: string;
  css: string;
  body: string;
}

/** Landscape, in points. */
export const PAPERS = {
  letter: { width: 792, height: 612 },
  a4: { width: 842, height: 595 },
} as const;
export type Paper = keyof typeof PAPERS;

export const MARGIN_POINTS = 28;

export const PAGE_RULE = `@page { size: landscape; margin: ${MARGIN_POINTS}pt; }`;

/** WebKit prints a pixel at 0.8 pt, and the others at 0.75. */
const PIXELS_PER_POINT = 1.25;

/** The room, in CSS pixels, that a page has on either paper and in any browser. */
export const PAGE = {
  width: Math.floor((PAPERS.letter.width - 2 * MARGIN_POINTS) * PIXELS_PER_POINT),
  height: Math.floor((PAPERS.a4.height - 2 * MARGIN_POINTS) * PIXELS_PER_POINT),
};
