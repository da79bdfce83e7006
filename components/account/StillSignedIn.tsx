import type { ReactElement } from 'react';

import { Button, EmptyState, Page } from '@/components/ui';
import { useUser } from '@/hooks/useAccount';
import { dismissSignInError } from '@/hooks/useDevice';
import { useTranslation } from '@/hooks/useTranslation';

import { useSignOut } from './useSignOut';

/** After a sign-in that failed over an earlier one. Whoever tried must not take the open account for their own. */
export function StillSignedIn(): ReactElement {
  const { t } = useTranslation();
  const { displayName: name, email } = useUser();
  const signOut = useSignOut();
  return (
    <Page centred maxWidth={440}>
      <EmptyState
        icon="person-circle-outline"
        title={t('account.signIn.unfinished')}
        message={t('account.signIn.stillAs', { name, email })}
      >
        <Button
          label={t('account.join.otherAccount')}
          onPress={async () => (await signOut()) && dismissSignInError()}
        />
        <Button variant="secondary" label={t('account.signIn.continueAs', { name })} onPress={dismissSignInError} />
      </EmptyState>
    </Page>
  );
}
