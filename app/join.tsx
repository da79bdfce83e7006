import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback } from 'react';

import { OfferCard } from '@/components/account/OfferCard';
import { useLinkedCode } from '@/components/account/useLinkedCode';
import { useSignOut } from '@/components/account/useSignOut';
import { TopBar } from '@/components/TopBar';
import { Banner, Button, Loading, Page, Text } from '@/components/ui';
import type { RootParams } from '@/config/routes';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useTranslation } from '@/hooks/useTranslation';
import { previewInvite } from '@/services/api/calls';

/** Where an invite link leads. It asks first: an invite works once, and a shared tablet may be signed in as anyone. */
export function JoinScreen({ navigation, route }: NativeStackScreenProps<RootParams, 'Join'>): ReactElement {
  const { t } = useTranslation();
  const code = useLinkedCode(route.params?.code);
  const { displayName, email } = useUser();
  const signOut = useSignOut();

  return (
    <>
      <TopBar title={t('account.join.title')} />
      <Page maxWidth={440}>
        {code !== undefined && <Invitation key={code} code={code} />}
        <Text variant="small" secondary style={{ textAlign: 'center' }}>
          {t('account.join.as', { name: displayName, email })}
        </Text>
        <Button variant="plain" label={t('account.join.otherAccount')} onPress={signOut} />
        <Button variant="plain" label={t('account.projects.goTo')} onPress={() => navigation.popTo('Projects')} />
      </Page>
    </>
  );
}

function Invitation({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const preview = useServerAnswer(useCallback(() => previewInvite(api, code), [api, code]));
  const offer = preview.answer;

  if (preview.failure) {
    const retry = { label: t('common.retry'), onPress: preview.reload };
    return <Banner tone="danger" message={preview.failure} action={preview.wasRefused ? undefined : retry} />;
  }
  if (!offer) return <Loading />;
  return <OfferCard offer={offer} code={code} />;
}
