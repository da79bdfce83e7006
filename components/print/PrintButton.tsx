import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, IconButton } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useProjectState, useProjectSync } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import type { Filter } from '@/models/plan/filters';
import type { Week } from '@/models/types';
import type { Plan } from '@/services/sync/types';

import { PrintSheet } from './PrintSheet';
import { usePrinter } from './usePrinter';
import { weekPages } from './weekPages';

interface Props {
  week: Week;
  filter: Filter;
  /** An icon without its words. */
  compact?: boolean;
}

/** Prints and exports the week shown. While it is mounted, the browser's own Print gives the same pages. */
export const PrintButton = memo(function PrintButton({ week, filter, compact }: Props): ReactElement {
  const wording = useWording();
  const sync = useProjectSync();
  const [open, setOpen] = useState(false);
  const pagePerCompany = useProjectState(({ preferences }) => preferences.pagePerCompany === true);
  // The plan is read at the moment of printing, so that an edit does not redraw the button.
  const printer = usePrinter(() =>
    weekPages(wording, sync.state.getState().plan as Plan, { week, filter, pagePerCompany, now: sync.now() }),
  );
  const button = { icon: 'share-outline', label: wording.t('print.open'), onPress: () => setOpen(true) } as const;
  return (
    <>
      {compact ? <IconButton {...button} style={styles.round} /> : <Chip {...button} />}
      {open && (
        <PrintSheet
          {...{ week, filter, printer, pagePerCompany }}
          onPagePerCompany={(on) => sync.setPreference('pagePerCompany', on)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  round: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
});
