import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { MARGIN_POINTS, PAGE_RULE, type Paper, PAPERS, type Printout } from '@/models/print/printout';

import { FILE_TYPES } from './fileTypes';

/** A phone makes a PDF, so it must be told the paper. A browser's own dialog asks. */
export const MAKES_PDF: boolean = true;

/** For iOS. Android takes its margins from the page's rule. */
const margins = { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS };

/** Opens the share sheet with a PDF, which can be printed from there too. */
export async function print({ name, css, body }: Printout, paper: Paper): Promise<void> {
  const html = `<!doctype html><meta charset="utf-8"><style>${PAGE_RULE} body { margin: 0; } ${css}</style>${body}`;
  const { uri } = await printToFileAsync({ html, margins, ...PAPERS[paper] });
  const pdf = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, FILE_TYPES.pdf);
}

/** Only a browser has a Print of its own. */
export const answerSystemPrint: (printoutNow: () => Printout) => () => void = () => () => {};
