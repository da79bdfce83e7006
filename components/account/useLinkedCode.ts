import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { joinPath } from '@/services/api/addresses';
import { askForLink, watchFragment } from '@/services/platform/links';

/** The code of the invite link that was opened. The link outlasts a sign-out, since it may be meant for the next user. */
export function useLinkedCode(inRoute: string | undefined): string | undefined {
  const { session } = useAccount();
  const [inFragment, setInFragment] = useState<string>();
  const code = inRoute ?? inFragment;

  // A screen that opens on top has no fragment, and this one still waits beneath it.
  useEffect(() => watchFragment((fragment) => setInFragment((known) => fragment || known || '')), []);
  useEffect(
    () => session.state.subscribe(({ user }) => void (!user && code && askForLink(joinPath(code)))),
    [session, code],
  );
  return code;
}
