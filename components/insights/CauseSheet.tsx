import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CommitmentRow } from '@/components/commitments/CommitmentRow';
import { Sheet, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import type { Cause } from '@/models/insights/report';
import { byDueDate, commitmentKey } from '@/models/ppc/commitments';

import { causeShares } from './insightsWording';

interface Props {
  title: string;
  cause: Cause;
  onClose(): void;
}

/** Every company and location behind a reason, then its promises, latest first. */
export function CauseSheet({ title, cause, onClose }: Props): ReactElement {
  const wording = useWording();
  const shares = causeShares(wording, cause);
  return (
    <Sheet large scroll={false} title={title} onClose={onClose}>
      <FlatList
        data={[...cause.commitments].sort((a, b) => byDueDate(b, a))}
        keyExtractor={commitmentKey}
        renderItem={({ item }) => <CommitmentRow {...item} tellsSlips />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.shares}>
            {(['companies', 'locations'] as const).map((name) => (
              <View key={name} testID={`cause-${name}`}>
                <Text variant="small" bold>
                  {wording.t(`insights.${name}`)}
                </Text>
                <Text variant="small" secondary>
                  {shares[name].join(', ')}
                </Text>
              </View>
            ))}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: 2 },
  shares: { gap: space.sm, paddingBottom: space.md },
});
