import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Text, View } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { useFieldText } from '@/hooks/useFieldText';
import { useFormat } from '@/hooks/useFormat';
import { useProjectState, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { companyOf } from '@/models/plan/setup';
import { type AgendaSection, awaitsMark } from '@/models/ppc/commitments';
import { isOverdue } from '@/models/plan/promises';

export function AgendaHeading({ section }: { section: AgendaSection }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFieldText();
  const setup = useSetup();
  const today = useProjectState((state) => state.today);

  function title(): string {
    if (section.kind === 'marked') return t('commitments.marked');
    if (section.kind === 'company') return text.value('companyId', section.companyId);
    if (section.kind === 'needsReason') return t('commitments.needsReason', { week: text.week(section.week) });
    if (section.day === today) return t('commitments.dueToday');
    return t('commitments.due', { day: format.day(section.day, 'EEEE d MMM') });
  }

  const left = section.data.filter(awaitsMark).length;
  const count = section.kind === 'marked' ? section.data.length : left;
  const late = section.data.some((each) => isOverdue(each, today));
  const company = section.kind === 'company' ? companyOf(setup, section.companyId) : undefined;
  return (
    <View testID="agenda-heading" style={[styles.heading, company && styles.low]}>
      {company && <View style={[styles.dot, { backgroundColor: company.colour }]} />}
      <Text
        variant={company ? 'body' : 'heading'}
        role="heading"
        bold
        color={late && !company ? colors.danger : undefined}
        style={styles.title}
      >
        {title()}
      </Text>
      {section.kind === 'company'
        ? section.crew > 0 && (
            <Text variant="small" secondary style={styles.crew}>
              {t('commitments.crewToday', { count: section.crew })}
            </Text>
          )
        : count > 0 && <Badge tone={late ? 'danger' : 'neutral'} label={String(count)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  low: { paddingTop: 2, paddingBottom: 2 },
  crew: { marginLeft: 'auto' },
  dot: { width: 14, height: 14, borderRadius: radius.round },
  title: { flexShrink: 1 },
});
