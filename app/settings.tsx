import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { LanguageSwitch } from '@/components/account/LanguageSwitch';
import { NameSheet } from '@/components/account/NameSheet';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { useEntitlementText } from '@/components/account/useEntitlementText';
import { useSignOut } from '@/components/account/useSignOut';
import { TopBar } from '@/components/TopBar';
import { Button, Card, Icon, Page, Row, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import { checkAccount } from '@/services/platform/account';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { displayName, email } = useUser();
  const subscription = useEntitlementText();
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const arrow = <Icon name="chevron-forward-outline" color={colors.textMuted} />;

  useEffect(() => void checkAccount(account), [account]);

  return (
    <>
      <TopBar title={t('account.settings.title')} back />
      <Page maxWidth={600}>
        <Card title={t('account.settings.account')}>
          <Text secondary>{t('account.settings.signedInAs', { email, server: account.server })}</Text>
          <Row
            icon="person-outline"
            label={t('account.settings.name')}
            detail={displayName}
            trailing={arrow}
            onPress={() => setSheet('name')}
          />
          <Row
            icon="key-outline"
            label={t('account.settings.changePassword')}
            trailing={arrow}
            onPress={() => setSheet('password')}
          />
          <Row
            icon="ribbon-outline"
            label={t('account.subscription.title')}
            detail={subscription}
            trailing={arrow}
            onPress={() => navigation.navigate('Gate')}
          />
        </Card>
        <Card title={t('account.settings.language')}>
          <LanguageSwitch />
        </Card>
        <Button variant="danger" icon="log-out-outline" label={t('account.signOut.action')} onPress={signOut} />
      </Page>
      {sheet === 'name' && <NameSheet onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </>
  );
}
