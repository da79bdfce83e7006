import { printToFileAsync } from 'expo-print';

import { MARGIN_POINTS, PAGE_RULE, type Paper, PAPERS, type Printout } from '@/models/print/printout';

import { shareFile } from './shareFile';

/** A phone makes a PDF, so it must be told the paper. A browser's own dialog asks. */
export const MAKES_PDF: boolean = true;

/** For iOS. Android takes its margins from the page's rule. */
const margins = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };

/** Android would otherwise follow the system's font size, and the rows would outgrow their pages. */
const textZoom = 100;

/** Opens the share sheet with a PDF, which can be printed from there too. */
export async function print({ name, css, body }: Printout, paper: Paper): Promise<void> {
  const html = `<!doctype html><meta charset="utf-8"><style>${PAGE_RULE} body { margin: 0; } ${css}</style>${body}`;
  // In Expo Go on Android, the app may not read the file that this writes.
  const { base64 } = await printToFileAsync({ html, margins, textZoom, base64: true, ...PAPERS[paper] });
  await shareFile(`${name}.pdf`, 'pdf', base64!, 'base64');
}

/** Only a browser has a Print of its own. */
export const answerSystemPrint: (printoutNow: () => Printout) => () => void = () => () => {};
