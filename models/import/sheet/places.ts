import type { Columns } from './columns';
import type { Header } from './header';
import { nameKey } from '../table';

/** The columns of a location's path, from the outermost in. */
export const PLACE_FIELDS = ['location', 'sublocation', 'room'] as const;

/** Zones, areas and sectors have no order of their own, so they keep the sheet's. */
export const depthOfPlace = (heading: string): number =>
  [
    /building|edificio|tower|torre|block|bloque/i,
    /floor|level|storey|piso|planta|nivel/i,
    /^(?!room|recinto)/i,
    /./,
  ].findIndex((words) => words.test(heading));

/** Joins a row's floor, area and room. In a path, `2` under "Floor" is `Floor 2`. */
export function pathMaker(columns: Columns, { headings }: Header): (steps: (string | null)[]) => string | null {
  if (columns.sublocation === undefined && columns.room === undefined) return ([location]) => location;
  const labels = PLACE_FIELDS.map((field) => headings[columns[field] ?? -1]?.label ?? '');
  return (steps) => {
    const named = steps.flatMap((step, depth) => {
      if (step === null) return [];
      return /^-?\d+$/.test(step) ? `${labels[depth]} ${step}`.trim() : step;
    });
    // `Level 2` and `Level 2 East` name the floor twice.
    const repeats = (inner = '', outer: string): boolean =>
      nameKey(inner) === nameKey(outer) || inner.toLowerCase().startsWith(`${outer.toLowerCase()} `);
    return named.filter((step, depth) => !repeats(named[depth + 1], step)).join(' › ') || null;
  };
}
