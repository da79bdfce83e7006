import type { TFunction } from 'i18next';

/** A week asks for the same few texts hundreds of times, and i18next works each one out anew. */
export function rememberTexts(t: TFunction): TFunction {
  const known = new Map<string, string>();
  const translate = t as (key: string, values?: object) => string;
  const remembering = (key: string, values?: object): string => {
    const id = values ? key + JSON.stringify(values) : key;
    if (!known.has(id)) known.set(id, translate(key, values));
    return known.get(id) as string;
  };
  return remembering as TFunction;
}
