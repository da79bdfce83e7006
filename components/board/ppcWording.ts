import type { TFunction } from 'i18next';

import { formatPpc, type Tally } from '@/models/ppc/ppc';

/** What a PPC rests on, part by part: `6 of 8`, `5 open`, `1 withdrawn`, `14 unmarked`. */
export function basisParts(t: TFunction, tally: Tally): string[] {
  const { completed, committed } = tally;
  const rest = (['open', 'withdrawn', 'unmarked'] as const)
    .filter((kind) => tally[kind] > 0)
    .map((kind) => t(`board.ppc.${kind}`, { count: tally[kind] }));
  return committed > 0 ? [t('board.ppc.counted', { completed, committed }), ...rest] : rest;
}

/** `6 of 8 · 5 open · 1 withdrawn` */
export const ppcBasis = (t: TFunction, tally: Tally): string =>
  basisParts(t, tally).join(' · ') || t('board.ppc.nothing');

/** A lane's figures: `75% · 6 of 8`, then the rest of the basis. None for a lane without cards. */
export function laneFigures(t: TFunction, tally: Tally): string[] {
  const [first, ...rest] = basisParts(t, tally);
  return first ? [`${formatPpc(tally)} · ${first}`, ...rest] : [];
}
