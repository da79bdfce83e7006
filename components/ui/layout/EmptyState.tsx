import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

import { Icon, type IconName } from '../base/Icon';
import { View } from '../base/plain';
import { Text } from '../base/Text';

interface Props {
  icon: IconName;
  title?: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      {title ? (
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text secondary style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.state, styles.fill]}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      {message ? (
        <Text secondary style={styles.text}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  fill: { flex: 1 },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.roundButton },
  text: { maxWidth: 420, textAlign: 'center' },
});
