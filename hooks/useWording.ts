import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { i18n, type Language } from '@/config/i18n';
import type { Setup, Week } from '@/models/types';

import { type Format, FORMATS, useFormat } from './useFormat';
import { useProjectState, useSetup } from './useProject';
import { useTranslation } from './useTranslation';

/** What it takes to put the open project into words, for code that is no component: a chart, a printed page. */
export interface Wording {
  t: TFunction;
  format: Format;
  setup: Setup;
  thisWeek: Week;
}

export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const setup = useSetup();
  const thisWeek = useProjectState((state) => state.thisWeek);
  return useMemo(() => ({ t, format, setup, thisWeek }), [t, format, setup, thisWeek]);
}

/** For a handout to a crew that reads the other language. */
export const inLanguage = (wording: Wording, language: Language): Wording => ({
  ...wording,
  t: i18n.getFixedT(language),
  format: FORMATS[language],
});
