import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Icon, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useServerCall } from '@/hooks/useServerCall';
import { useTranslation } from '@/hooks/useTranslation';
import type { Offer } from '@/models/schemas/invites';

import { useJoin } from './useJoin';

interface Props {
  offer: Offer;
  code: string;
  onJoined?: () => void;
}

/** The project that an invite leads to, what it would change, and the button that accepts it. */
export function OfferCard({ offer, code, onJoined }: Props): ReactElement {
  const { t } = useTranslation();
  const join = useJoin();
  const { run, busy, failure } = useServerCall();
  const { projectName, role, companyName, foremanName, leavesCompanyName, effect } = offer;
  return (
    <>
      <Card style={styles.card}>
        <Icon name="mail-open-outline" size={32} color={colors.primary} />
        <Text secondary style={styles.centred}>
          {t(effect === 'admits' ? 'account.join.invited' : 'account.join.member')}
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
        {foremanName !== null && (
          <Text style={styles.centred}>{t('account.join.takesOver', { name: foremanName })}</Text>
        )}
      </Card>
      {leavesCompanyName !== null && (
        <Banner message={t('account.join.leaves', { from: leavesCompanyName, to: companyName })} />
      )}
      {effect !== 'admits' && (
        <Banner tone="info" icon="information-circle-outline" message={t(`account.join.effect.${effect}`)} />
      )}
      {failure && <Banner tone="danger" message={failure} />}
      <Button
        label={t(effect === 'admits' ? 'account.join.action' : 'account.join.open')}
        busy={busy}
        onPress={() => run(() => join(code).then(onJoined))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, padding: space.xl },
  centred: { textAlign: 'center', maxWidth: '100%' },
});
