import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useSetup } from '@/hooks/useProject';
import { FORM_FIELDS } from '@/models/moves/activityForm';
import { codeOf } from '@/models/plan/setup';
import type { Activity } from '@/models/types';

const FIELDS = FORM_FIELDS.filter((field) => field !== 'title' && field !== 'description');

/** The fields for someone who may not edit them. */
export function ActivityFacts({ activity }: { activity: Activity }): ReactElement {
  const text = useFieldText();
  const shown = { ...activity, wbsId: codeOf(useSetup(), activity.wbsId)?.id };
  return (
    <View style={styles.facts}>
      {[...FIELDS, 'description' as const].map((field) => (
        <View key={field} style={field === 'description' ? styles.whole : styles.fact}>
          <Text variant="small" bold secondary>
            {text.name(field)}
          </Text>
          <Text selectable>{text.value(field, shown[field])}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  fact: { flexBasis: '40%', flexGrow: 1, flexShrink: 1 },
  whole: { width: '100%' },
});
