import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { JoinSheet } from '@/components/account/JoinSheet';
import { PlanCard } from '@/components/account/PlanCard';
import { useEntitlementText } from '@/components/account/useEntitlementText';
import { TopBar } from '@/components/TopBar';
import { Banner, Button, Card, Loading, Page, showToast, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAccount, useEntitlement } from '@/hooks/useAccount';
import { useServerAnswer } from '@/hooks/useServerAnswer';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Entitlement } from '@/services/entitlements/types';

/** Stands in for Projects until the user may pass, and opens by itself to subscribe or renew later. */
export function GateScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openedByChoice = useRoute().name === 'Gate';
  const { entitlements, subscription, workspace } = useAccount();
  const status = useEntitlement()?.status;
  const statusText = useEntitlementText();
  const { run, busy, failure } = useServerCall();
  const [joining, setJoining] = useState(false);

  // The subscription is read afresh too: Renew leads here after a lapse that this device has not asked about.
  const offer = useServerAnswer(
    useCallback(async () => {
      const [plans, entitlement] = await Promise.all([entitlements.listPlans(), entitlements.getStatus()]);
      subscription.setState(entitlement, true);
      return plans;
    }, [entitlements, subscription]),
  );
  const plans = offer.answer;

  const obtain = (call: (requestId: string) => Promise<Entitlement>): Promise<void> =>
    run(async (requestId) => {
      const entitlement = await call(requestId);
      subscription.setState(entitlement, true);
      // Changes that waited out a lapse can go now.
      void workspace.syncAll();
      if (entitlement.status !== 'active') showToast({ message: t('account.gate.nothingToRestore') });
      else if (openedByChoice) navigation.goBack();
    });

  return (
    <>
      <TopBar title={t('account.subscription.title')} back={openedByChoice} />
      <Page>
        <View style={styles.intro}>
          <Text variant="title">{t('account.gate.title')}</Text>
          <Text secondary>{t('account.gate.intro')}</Text>
          {plans && status !== 'none' && <Text bold>{statusText}</Text>}
          {plans && plans.length > 0 && status === 'active' && <Text secondary>{t('account.gate.addsDays')}</Text>}
        </View>
        {offer.failure && (
          <Banner tone="danger" message={offer.failure} action={{ label: t('common.retry'), onPress: offer.reload }} />
        )}
        {failure && <Banner tone="danger" message={failure} />}
        {plans ? (
          <Banner
            tone="info"
            icon="information-circle-outline"
            message={t(plans.length > 0 ? 'account.gate.noPayment' : 'account.gate.askOperator')}
          />
        ) : (
          !offer.failure && <Loading />
        )}
        <View style={styles.plans}>
          {plans?.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              disabled={busy}
              onChoose={() => obtain((requestId) => entitlements.purchase(plan.id, requestId))}
            />
          ))}
        </View>
        <Card title={t('account.gate.invited')}>
          <Text secondary>{t('account.gate.invitedDetail')}</Text>
          <Button variant="secondary" label={t('account.gate.haveCode')} onPress={() => setJoining(true)} />
        </Card>
        <Button
          variant="plain"
          label={t('account.gate.restore')}
          disabled={busy}
          onPress={() => obtain(() => entitlements.restore())}
        />
      </Page>
      {joining && <JoinSheet onClose={() => setJoining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingTop: space.sm },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
