import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import type { Setup, Week } from '@/models/types';

import { type Format, useFormat } from './useFormat';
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
