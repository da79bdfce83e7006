import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { SaveFailuresButton } from '@/components/sync/SaveButtons';
import { Button, EmptyState, Page } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { CAN_UPDATE_ITSELF, updateNow } from '@/services/platform/appFiles';
import { noteFailure } from '@/services/platform/failures';

/** When drawing its children throws, says so in their place and logs the error under the screen's `name`. */
export function BreakdownBoundary({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Breakdown} onError={(error) => noteFailure(`drawing ${name}`, error)}>
      {children}
    </ErrorBoundary>
  );
}

function Breakdown({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page centred>
      <EmptyState icon="warning-outline" title={t('update.breakdown.title')} message={t('update.breakdown.message')}>
        <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
        {CAN_UPDATE_ITSELF && <Button variant="secondary" label={t('update.breakdown.reload')} onPress={updateNow} />}
        <SaveFailuresButton />
      </EmptyState>
    </Page>
  );
}
