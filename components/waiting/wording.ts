import type { TFunction } from 'i18next';

const NAMES_SHOWN = 3;

/** The first few, and how many more there are. */
export function someNames(t: TFunction, all: readonly string[]): string {
  const names = all.slice(0, NAMES_SHOWN).join(', ');
  return all.length > NAMES_SHOWN ? t('waiting.andMore', { names, count: all.length - NAMES_SHOWN }) : names;
}
