import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Text, View } from '@/components/ui';
import { radius, space } from '@/constants/theme';

import type { StandingLook } from './standingLook';

interface Props {
  look: StandingLook;
  detail?: string;
  testID: string;
  children?: ReactNode;
}

/** A status in the colours of its card, above what can be done about it. */
export function StatusPanel({ look, detail, testID, children }: Props): ReactElement {
  return (
    <View style={[styles.panel, { backgroundColor: look.fill }]}>
      <View style={styles.head}>
        <Icon name={look.icon} size={28} color={look.mark} />
        <View style={styles.words}>
          <Text testID={testID} aria-live="polite" bold>
            {look.label}
          </Text>
          {detail ? (
            <Text variant="small" secondary>
              {detail}
            </Text>
          ) : null}
        </View>
        {look.warning ? <Badge tone="danger" icon="alert-circle" label={look.warning} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, padding: space.md, borderRadius: radius.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
