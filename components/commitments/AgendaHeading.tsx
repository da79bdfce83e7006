import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Text, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { AgendaSection } from '@/models/ppc/commitments';

export function AgendaHeading({ section }: { section: AgendaSection }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const today = useProjectState((state) => state.today);

  function title(): string {
    if (section.kind === 'marked') return t('commitments.marked');
    if (section.kind === 'needsReason') return t('commitments.needsReason', { week: text.week(section.week) });
    if (section.day === today) return t('commitments.dueToday');
    return t('commitments.due', { day: format.day(section.day, 'EEEE d MMM') });
  }

  const left = section.data.filter(({ promise }) => !promise.outcome).length;
  const count = section.kind === 'marked' ? section.data.length : left;
  const late = left > 0 && (section.kind === 'needsReason' || (section.kind === 'due' && section.overdue));
  return (
    <View style={styles.heading}>
      <Text variant="heading" color={late ? colors.danger : undefined} style={styles.title}>
        {title()}
      </Text>
      {count > 0 && <Badge tone={late ? 'danger' : 'neutral'} label={String(count)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  title: { flexShrink: 1 },
});
