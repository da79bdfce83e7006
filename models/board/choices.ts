import type { Filter } from '../plan/filters';

/** Stored choices may be damaged, or written by another version of the app: what cannot be read counts as not chosen. */
const fieldOf = (stored: unknown, name: string): unknown => (stored as Record<string, unknown> | null)?.[name];

export function readFilter(stored: unknown): Filter {
  const ids = (name: keyof Filter): string[] => {
    const list = fieldOf(stored, name);
    return Array.isArray(list) ? list.filter((id) => typeof id === 'string') : [];
  };
  return { companyIds: ids('companyIds'), locationIds: ids('locationIds'), wbsIds: ids('wbsIds') };
}

/** How many weeks the board can show. */
export const SPANS = [1, 3, 6] as const;
export type BoardSpan = (typeof SPANS)[number];

export const readSpan = (stored: unknown): BoardSpan => SPANS.find((span) => span === stored) ?? 1;

export const LENGTHS = [1, 2, 3, 4, 5, 6, 7];

/** What quick add remembers from one entry to the next. */
export interface LastEntry {
  companyId?: string;
  locationId?: string;
  days: number;
}

export function readLastEntry(stored: unknown): LastEntry {
  const id = (name: string): string | undefined => {
    const value = fieldOf(stored, name);
    return typeof value === 'string' ? value : undefined;
  };
  const days = LENGTHS.find((length) => length === fieldOf(stored, 'days')) ?? 1;
  return { companyId: id('companyId'), locationId: id('locationId'), days };
}
