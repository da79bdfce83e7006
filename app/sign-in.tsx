import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LanguageSwitch } from '@/components/account/LanguageSwitch';
import { Banner, Button, Card, hideToast, Page, showToast, Text, TextField, View } from '@/components/ui';
import { CAN_CHANGE_SERVER } from '@/config/server';
import { colors, radius, space } from '@/constants/theme';
import { askedInviteCode, signIn, useDevice } from '@/hooks/useDevice';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsentOnDevice } from '@/hooks/useUnsentOnDevice';
import { findInviteLink, joinPath, parseServer } from '@/services/api/addresses';
import { hasCode } from '@/services/api/transport';
import type { Device } from '@/services/platform/device';
import { askForLink } from '@/services/platform/links';

export function SignInScreen({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const expired = useStore(device.session.state, (state) => state.expired);
  const error = useDevice((state) => state.signInError);
  const unsent = useUnsentOnDevice(device.server);
  const [address, setAddress] = useState<string | null>(null);
  const [badAddress, setBadAddress] = useState(false);
  const [invited, setInvited] = useState(false);
  const [busy, setBusy] = useState(false);
  const typed = address ?? device.server;

  async function submit(): Promise<void> {
    const invite = findInviteLink(typed);
    const server = invite?.server ?? parseServer(typed);
    setBadAddress(!server);
    if (!server) return;
    if (invite) askForLink(joinPath(invite.code));
    hideToast();
    setBusy(true);
    await signIn(server);
    setBusy(false);
  }

  const failure = error ? t(`account.signIn.${hasCode(error, 'unreachable') ? 'unreachable' : 'failed'}`) : null;
  const offerRetry = useEffectEvent((message: string) =>
    showToast({ message, action: { label: t('common.retry'), onPress: submit } }),
  );
  useEffect(() => {
    if (failure) offerRetry(failure);
  }, [failure]);
  useEffect(() => void askedInviteCode().then((code) => setInvited(Boolean(code))), [device]);

  return (
    <Page centred maxWidth={440}>
      <Card style={styles.card}>
        <View style={styles.brand}>
          <Image aria-hidden source={require('../assets/icon.png')} style={styles.mark} />
          <Text variant="title" color={colors.primary}>
            {t('common.appName')}
          </Text>
          <Text secondary style={styles.centred}>
            {t('account.signIn.tagline')}
          </Text>
        </View>
        {invited && <Banner tone="info" icon="mail-open-outline" message={t('account.signIn.invited')} />}
        {expired && <Banner message={t('account.signIn.expired')} />}
        {unsent > 0 && <Banner icon="cloud-upload-outline" message={t('account.signIn.unsent', { count: unsent })} />}
        {CAN_CHANGE_SERVER && (
          <TextField
            label={t('account.signIn.server')}
            hint={t('account.signIn.serverHint')}
            error={badAddress ? t('account.signIn.badServer') : undefined}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            value={typed}
            onChangeText={setAddress}
            onSubmitEditing={submit}
          />
        )}
        <Button label={t('account.signIn.action')} busy={busy} onPress={submit} />
        <Text variant="small" color={failure ? colors.danger : colors.textMuted} style={styles.centred}>
          {failure ?? t('account.signIn.newHere')}
        </Text>
      </Card>
      <LanguageSwitch />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, gap: space.lg },
  brand: { alignItems: 'center', gap: space.sm },
  mark: { width: 72, height: 72, borderRadius: radius.md },
  centred: { textAlign: 'center' },
});
