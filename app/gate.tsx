import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { JoinSheet } from '@/components/account/JoinSheet';
import { PlanCard } from '@/components/account/PlanCard';
import { useEntitlementText } from '@/components/account/useEntitlementText';
import { TopBar } from '@/components/TopBar';
import { Banner, Button, Card, Loading, Page, showToast, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAccount, useEntitlement } from '@/hooks/useAccount';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Entitlement, SubscriptionPlan } from '@/services/entitlements/types';

/** Stands in for Projects until the user may pass, and opens by itself to subscribe or renew later. */
export function GateScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openedByChoice = useRoute().name === 'Gate';
  const { entitlements, subscription, workspace } = useAccount();
  const status = useEntitlement()?.status;
  const statusText = useEntitlementText();
  const { run, busy, failure } = useServerCall();
  const [plans, setPlans] = useState<SubscriptionPlan[] | null>(null);
  const [joining, setJoining] = useState(false);

  const loadPlans = (): Promise<void> => run(async () => setPlans(await entitlements.listPlans()));
  const loadOnOpening = useEffectEvent(loadPlans);
  useEffect(() => void loadOnOpening(), []);

  const obtain = (call: () => Promise<Entitlement>): Promise<void> =>
    run(async () => {
      const entitlement = await call();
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
          {status && status !== 'none' && <Text bold>{statusText}</Text>}
        </View>
        {failure && (
          <Banner
            tone="danger"
            message={failure}
            action={plans ? undefined : { label: t('common.retry'), onPress: loadPlans }}
          />
        )}
        {plans ? (
          <Banner
            tone="info"
            icon="information-circle-outline"
            message={t(plans.length > 0 ? 'account.gate.noPayment' : 'account.gate.askOperator')}
          />
        ) : (
          busy && <Loading />
        )}
        <View style={styles.plans}>
          {plans?.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              disabled={busy}
              onChoose={() => obtain(() => entitlements.purchase(plan.id))}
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
