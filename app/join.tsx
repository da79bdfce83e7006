import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useJoin } from '@/components/account/useJoin';
import { useLinkedCode } from '@/components/account/useLinkedCode';
import { TopBar } from '@/components/TopBar';
import { Banner, Button, EmptyState, Page } from '@/components/ui';
import type { RootParams } from '@/config/routes';
import { useUser } from '@/hooks/useAccount';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';

/** Where an invite link leads. It asks first: an invite works once, and a shared tablet may be signed in as anyone. */
export function JoinScreen({ navigation, route }: NativeStackScreenProps<RootParams, 'Join'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  const join = useJoin();
  const code = useLinkedCode(route.params?.code);
  const { run, busy, failure } = useServerCall();

  return (
    <>
      <TopBar title={t('account.join.title')} />
      <Page maxWidth={440}>
        <EmptyState
          icon="mail-open-outline"
          title={t('account.join.invited')}
          message={t('account.join.as', { name: displayName, email })}
        />
        {failure && <Banner tone="danger" message={failure} />}
        <Button label={t('account.join.action')} busy={busy} onPress={() => run(() => join(code ?? ''))} />
        <Button variant="plain" label={t('account.projects.goTo')} onPress={() => navigation.popTo('Projects')} />
      </Page>
    </>
  );
}
