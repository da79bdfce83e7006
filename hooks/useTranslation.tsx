import type { TFunction } from 'i18next';
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useTranslation as useI18next } from 'react-i18next';

import { i18n, type Language } from '@/config/i18n';
import { remembered } from '@/models/remembered';

interface Translation {
  t: TFunction;
  language: Language;
}

const TranslationContext = createContext<Translation | null>(null);

/** A screen asks for the same few texts hundreds of times, and i18next works each one out anew. */
function rememberTexts(t: TFunction): TFunction {
  const texts = remembered<string>();
  const translate = t as (key: string, values?: object) => string;
  const remembering = (key: string, values?: object): string =>
    texts(values ? key + JSON.stringify(values) : key, () => translate(key, values));
  return remembering as TFunction;
}

/** react-i18next's hook subscribes and copies its instance in each component that calls it, so only this one does. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n: current } = useI18next(undefined, { i18n });
  const language = current.language as Language;
  const translation = useMemo(() => ({ t: rememberTexts(t), language }), [t, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

/** `t` keeps its identity until the language changes. */
export const useTranslation = (): Translation => useContext(TranslationContext) as Translation;
