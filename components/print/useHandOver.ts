import { useRef, useState } from 'react';

import { showToast } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';

export interface HandOver<Name> {
  /** The file that is being made. */
  busy: Name | null;
  run(name: Name, makeFile: () => Promise<void>): Promise<void>;
}

/** Makes one file at a time, so that a double tap gives one, and says so when that fails. */
export function useHandOver<Name extends string>(onDone?: () => void): HandOver<Name> {
  const { t } = useTranslation();
  const [busy, setBusy] = useState<Name | null>(null);
  const running = useRef(false);
  return {
    busy,
    async run(name, makeFile) {
      if (running.current) return;
      running.current = true;
      setBusy(name);
      try {
        await makeFile();
        onDone?.();
      } catch {
        showToast({ message: t('print.failed') });
      } finally {
        running.current = false;
        setBusy(null);
      }
    },
  };
}
