import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions } from 'react-native';

import { FilterChip } from '@/components/board/tools/FilterChip';
import { PpcSummary } from '@/components/insights/PpcSummary';
import { AgendaFooter } from '@/components/commitments/AgendaFooter';
import { AgendaHeading } from '@/components/commitments/AgendaHeading';
import { CommitmentRow } from '@/components/commitments/CommitmentRow';
import { HuddleRow } from '@/components/commitments/HuddleRow';
import { Button, EmptyState, Loading, Segmented, View } from '@/components/ui';
import { ConstraintList } from '@/components/waiting/ConstraintList';
import { DueSoonLine } from '@/components/waiting/DueSoonLine';
import { size, space } from '@/constants/theme';
import { useCommitments } from '@/hooks/useCommitments';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { commitmentKey, scopesFor } from '@/models/ppc/commitments';

const VIEWS = ['week', 'huddle', 'constraints'] as const;
/** On a narrow screen a row's buttons lie below its text. */
const LEAST_ROW = { huddle: 56, wide: 90, narrow: 130 };

export function CommitmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scopes = scopesFor(useMe());
  const { view, setView, scope, setScope, isFiltered, showAll, agenda, hold } = useCommitments();
  const { height } = useWindowDimensions();
  const wide = useIsWide();
  const rowHeight = view === 'huddle' ? LEAST_ROW.huddle : wide ? LEAST_ROW.wide : LEAST_ROW.narrow;
  // Not remembered: whoever opens the app to mark work finds it there.
  const [showsConstraints, setShowsConstraints] = useState(false);
  if (!agenda) return <Loading />;
  const { sections, tally, closingOut, elsewhere } = agenda;
  const Row = view === 'huddle' ? HuddleRow : CommitmentRow;

  function show(chosen: (typeof VIEWS)[number]): void {
    setShowsConstraints(chosen === 'constraints');
    if (chosen !== 'constraints') setView(chosen);
  }
  const choices = (
    <View style={styles.choices}>
      <Segmented
        tabs
        label={t('commitments.view.label')}
        value={showsConstraints ? 'constraints' : view}
        options={VIEWS.map((value) => ({ value, label: t(`commitments.view.${value}`) }))}
        onChange={show}
        style={styles.scope}
      />
      <FilterChip withIcon={wide} />
    </View>
  );
  if (showsConstraints) return <ConstraintList style={styles.list}>{choices}</ConstraintList>;

  return (
    <SectionList
      sections={sections}
      keyExtractor={commitmentKey}
      renderItem={({ item }) => <Row {...item} onMark={hold} />}
      renderSectionHeader={({ section }) => <AgendaHeading section={section} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={Math.ceil(height / rowHeight)}
      windowSize={9}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.top}>
          {choices}
          {view === 'huddle' && <DueSoonLine onShow={() => show('constraints')} style={styles.ownLine} />}
          {view === 'week' && scopes.length > 1 && (
            <Segmented
              label={t('commitments.scope.label')}
              value={scope}
              options={scopes.map((value) => ({ value, label: t(`commitments.scope.${value}`) }))}
              onChange={setScope}
              style={styles.scope}
            />
          )}
          {view === 'week' && (
            <PpcSummary
              running
              name={closingOut ? t('commitments.lastWeekPpc') : undefined}
              tally={tally}
              filtered={isFiltered || scope !== 'everyone'}
              testID="commitments-ppc"
              style={!wide && styles.ownLine}
            />
          )}
        </View>
      }
      ListFooterComponent={<AgendaFooter {...{ sections, elsewhere }} onShowAll={showAll} />}
      ListEmptyComponent={
        <EmptyState
          icon="checkbox-outline"
          title={t(`commitments.empty.${isFiltered ? 'filtered' : view === 'huddle' ? view : scope}`)}
          message={t('commitments.empty.help')}
        >
          <Button label={t('commitments.empty.openBoard')} onPress={() => navigation.navigate('Board')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: size.page + 160, padding: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm, width: '100%' },
  // Beside the choices it would wrap as its words grow, and push every row down under the finger.
  ownLine: { width: '100%' },
  scope: { flexBasis: 270, flexGrow: 1, flexShrink: 1, maxWidth: 400 },
});
