import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import type { Offer } from '@/models/schemas/invites';

/** The project that an invite leads to, and the place in it. */
export function OfferCard({ offer, title }: { offer: Offer; title: string }): ReactElement {
  const { t } = useTranslation();
  const { projectName, role, companyName, foremanName } = offer;
  return (
    <Card style={styles.card}>
      <Icon name="mail-open-outline" size={32} color={colors.primary} />
      <Text secondary style={styles.centred}>
        {title}
      </Text>
      <Text variant="title" style={styles.centred}>
        {projectName}
      </Text>
      <Text bold style={styles.centred}>
        {[t(`common.role.${role}`), companyName].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="small" secondary style={styles.centred}>
        {t(`setup.team.can.${role}`)}
      </Text>
      {foremanName !== null && <Text style={styles.centred}>{t('account.join.takesOver', { name: foremanName })}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, padding: space.xl },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
