import type { TFunction } from 'i18next';

import { formatPpc, type Tally } from '@/models/ppc/ppc';

const unsettled = (t: TFunction, tally: Tally): string[] =>
  (['open', 'withdrawn', 'unmarked'] as const)
    .filter((kind) => tally[kind] > 0)
    .map((kind) => t(`board.ppc.${kind}`, { count: tally[kind] }));

/** What a PPC rests on, part by part: `6 of 8`, `5 open`, `1 withdrawn`, `14 unmarked`. */
export function basisParts(t: TFunction, tally: Tally): string[] {
  const { completed, committed } = tally;
  return [...(committed > 0 ? [t('board.ppc.counted', { completed, committed })] : []), ...unsettled(t, tally)];
}

/** What may flatter a PPC: `1 slipped`, `2 added after`. */
export const flatteryParts = (t: TFunction, tally: Tally): string[] =>
  (['slipped', 'addedAfter'] as const)
    .filter((kind) => tally[kind] > 0)
    .map((kind) => t(`insights.${kind}`, { count: tally[kind] }));

/** `6 of 8 · 5 open · 1 withdrawn · 1 slipped` */
export const ppcBasis = (t: TFunction, tally: Tally): string =>
  [...basisParts(t, tally), ...flatteryParts(t, tally)].join(' · ') || t('board.ppc.nothing');

/** "Kept as promised" in the shape of a PPC, to be rounded and worded like one. */
export const keptShare = ({ kept, keptOf }: Tally): Pick<Tally, 'completed' | 'committed'> => ({
  completed: kept,
  committed: keptOf,
});

export const formatKept = (tally: Tally): string => formatPpc(keptShare(tally));

/** A lane's figures on one line: `75% · 1 open`. None for a lane without cards. */
export function laneFigures(t: TFunction, tally: Tally): string[] {
  const parts = [...(tally.committed > 0 ? [formatPpc(tally)] : []), ...unsettled(t, tally)];
  return parts.length > 0 ? [parts.join(' · ')] : [];
}
