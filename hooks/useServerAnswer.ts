import { useEffect, useState } from 'react';

import { wasRefused } from '@/services/api/calls';

import { wordFailure } from './useServerCall';
import { useTranslation } from './useTranslation';

export interface ServerAnswer<Answer> {
  /** The last one that arrived. It stays while the next is on its way, or fails. */
  answer: Answer | undefined;
  /** Why the last question failed, worded. */
  failure: string | null;
  /** The server said no, so asking again would not help. */
  wasRefused: boolean;
  reload(): void;
}

/** Reads something that only the server has, and again whenever `ask` or `version` changes. A null `ask` waits. */
export function useServerAnswer<Answer>(ask: (() => Promise<Answer>) | null, version?: unknown): ServerAnswer<Answer> {
  const { t } = useTranslation();
  const [{ answer, error }, setState] = useState<{ answer?: Answer; error?: unknown }>({});
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    let isLatest = true;
    ask?.().then(
      (answer) => isLatest && setState({ answer }),
      (error: unknown) => isLatest && setState(({ answer }) => ({ answer, error })),
    );
    return () => void (isLatest = false);
  }, [ask, version, reloads]);

  return {
    answer,
    failure: error ? wordFailure(t, error) : null,
    wasRefused: wasRefused(error),
    reload() {
      setState(({ answer }) => ({ answer }));
      setReloads((count) => count + 1);
    },
  };
}
