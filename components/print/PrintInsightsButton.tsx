import { type ReactElement, useState } from 'react';

import { Chip, Sheet } from '@/components/ui';
import type { ShownInsights } from '@/hooks/useInsights';
import { useProjectSync } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { MAKES_PDF } from '@/services/platform/print';

import { insightsPage } from './insightsPage';
import { PrintControls } from './PrintControls';
import { useHandOver } from './useHandOver';
import { usePrinter } from './usePrinter';

/** Prints Insights as it is shown. A browser has nothing to ask first; a phone asks for the paper. */
export function PrintInsightsButton({ shown }: { shown: ShownInsights }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const sync = useProjectSync();
  const [open, setOpen] = useState(false);
  const printer = usePrinter(() => insightsPage(wording, shown, sync.now()));
  const handOver = useHandOver<'pages'>(() => setOpen(false));
  return (
    <>
      <Chip
        icon={MAKES_PDF ? 'share-outline' : 'print-outline'}
        label={t(MAKES_PDF ? 'print.share' : 'print.print')}
        onPress={() => (MAKES_PDF ? setOpen(true) : handOver.run('pages', printer.print))}
      />
      <Sheet visible={open} title={t('print.open')} onClose={() => setOpen(false)}>
        <PrintControls printer={printer} handOver={handOver} />
      </Sheet>
    </>
  );
}
