import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, IconButton } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { inLanguage, useWording } from '@/hooks/useWording';
import { readSpan } from '@/models/board/choices';
import type { Filter } from '@/models/plan/filters';
import { addWeeks } from '@/models/plan/weeks';
import type { Week } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { constraintPages } from './constraintPages';
import { lookaheadPages } from './lookaheadPages';
import { type PrintChoices, PrintSheet } from './PrintSheet';
import { usePrinter } from './usePrinter';
import { weekPages } from './weekPages';

interface Props {
  /** The first that the board shows. */
  week: Week;
  filter: Filter;
  /** An icon without its words. */
  compact?: boolean;
}

/** Prints and exports the weeks shown. While it is mounted, the browser's own Print gives the same pages. */
export const PrintButton = memo(function PrintButton({ week, filter, compact }: Props): ReactElement {
  const wording = useWording();
  const { language } = useTranslation();
  const sync = useProjectSync();
  const [choices, setChoices] = useState<PrintChoices | null>(null);
  const pagePerCompany = useProjectState(({ preferences }) => preferences.pagePerCompany === true);
  const span = useProjectState(({ preferences }) => readSpan(preferences.span));
  const weeks = Array.from({ length: span }, (_, count) => addWeeks(week, count));
  // The plan is read at the moment of printing, so that an edit does not redraw the button.
  const printer = usePrinter(() => {
    const pages = choices?.pages === 'constraints' ? constraintPages : span > 1 ? lookaheadPages : weekPages;
    const query = { weeks, filter, pagePerCompany, now: sync.now() };
    return pages(inLanguage(wording, choices?.language ?? language), sync.state.getState().plan as Plan, query);
  });
  const onPress = (): void => setChoices({ pages: 'plan', language });
  const button = { icon: 'share-outline', label: wording.t('print.open'), onPress } as const;
  return (
    <>
      {compact ? <IconButton {...button} style={styles.round} /> : <Chip {...button} />}
      {choices && (
        <PrintSheet
          {...{ weeks, filter, printer, choices, pagePerCompany }}
          onChoose={setChoices}
          onPagePerCompany={(on) => sync.setPreference('pagePerCompany', on)}
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  round: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
});
