import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import type { SubscriptionPlan } from '@/services/entitlements/types';

interface Props {
  plan: SubscriptionPlan;
  disabled: boolean;
  onChoose: () => void;
}

export function PlanCard({ plan, disabled, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t(`account.gate.plan.${plan.id}`)} style={styles.card}>
      <Text secondary style={styles.detail}>
        {t('account.gate.planDetail', { days: plan.days })}
      </Text>
      <Button label={t(`account.gate.choose.${plan.id}`)} disabled={disabled} onPress={onChoose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 240 },
  detail: { flexGrow: 1 },
});
