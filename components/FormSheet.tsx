import type { ComponentProps, ReactElement } from 'react';

import { askDiscard } from '@/components/activity/questions';
import { Sheet } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnloadGuard } from '@/hooks/useUnloadGuard';

/** A sheet that asks before it closes over a change that has not been saved. */
export function FormSheet({
  dirty,
  onClose,
  ...sheet
}: ComponentProps<typeof Sheet> & { dirty: boolean }): ReactElement {
  const { t } = useTranslation();
  useUnloadGuard(dirty);
  return <Sheet {...sheet} onClose={async () => (!dirty || (await askDiscard(t))) && onClose()} />;
}
