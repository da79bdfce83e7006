import type { ReactElement } from 'react';

import { Button, Segmented } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { MAKES_PDF } from '@/services/platform/print';

import type { HandOver } from './useHandOver';
import type { Printer } from './usePrinter';

interface Props {
  printer: Printer;
  handOver: Pick<HandOver<'pages'>, 'run'> & { busy: string | null };
}

/** The button that prints, and on a phone the choice of paper for its PDF. */
export function PrintControls({ printer, handOver }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {MAKES_PDF && (
        <Segmented
          label={t('print.paper.label')}
          value={printer.paper}
          options={(['letter', 'a4'] as const).map((value) => ({ value, label: t(`print.paper.${value}`) }))}
          onChange={printer.setPaper}
        />
      )}
      <Button
        icon={MAKES_PDF ? 'share-outline' : 'print-outline'}
        label={t(MAKES_PDF ? 'print.sharePdf' : 'print.print')}
        busy={!printer.ready || handOver.busy === 'pages'}
        onPress={() => handOver.run('pages', printer.print)}
      />
    </>
  );
}
