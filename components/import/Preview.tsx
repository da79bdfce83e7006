import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { Banner, Button, CheckRow, Icon, Loading, Segmented, Select, Sheet, Text, View } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePlan } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { ImportPlan } from '@/models/import/plan/outcome';
import { IMPORT_LIMITS } from '@/models/import/table';
import type { PickedFile } from '@/services/platform/pickFile';
import type { Plan } from '@/services/sync/types';

import { ColumnChoices } from './ColumnChoices';
import { DateOrderQuestion } from './DateOrderQuestion';
import { EncodingChoice } from './EncodingChoice';
import { FallbackQuestion } from './FallbackQuestion';
import { MissingTasks } from './MissingTasks';
import { NamedLists } from './NamedLists';
import { OutcomeRows } from './OutcomeRows';
import { rowWording } from './rowWording';
import { SameTaskQuestions } from './SameTaskQuestions';
import { SourceChoice } from './SourceChoice';
import { useFileDrop } from './useFileDrop';
import { usePreview } from './usePreview';
import type { Opened } from './useSource';

interface Props {
  opened: Opened;
  onBack(): void;
  onClose(): void;
  onDrop(file: PickedFile): void;
  onImported?(outcome: ImportPlan): void;
}

/** All that an import would do, and every choice about it, before anything is saved. */
export function Preview({ opened, onBack, onClose, onDrop, onImported }: Props): ReactElement {
  const { t } = useTranslation();
  const { save } = useActivityActions();
  useFileDrop(useLatestCallback(onDrop));
  // While it is being saved the preview stands still, or its own rows would turn it into "nothing changes".
  const [savedOnto, setSavedOnto] = useState<Plan | null>(null);
  const plan = usePlan((latest) => savedOnto ?? latest);
  const { answers, answer, chooseSheet, chooser, reading, outcome, isStale, remember } = usePreview(opened, plan);
  const wording = rowWording(t, useFormat(), plan.setup);
  const { count = 0, removed = 0, lacks } = outcome ?? {};
  const summary = (tense: 'save' | 'done'): string =>
    [
      count > 0 && t(reading.isLog ? `import.${tense}Log` : `import.${tense}`, { count }),
      removed > 0 && t(`import.missing.${tense}`, { count: removed }),
    ]
      .filter(Boolean)
      .join(' · ');
  const { spelling } = opened.tables[answers.sheet];
  const isSaving = useRef(false);

  async function confirm(): Promise<void> {
    if (!outcome?.drafts || isStale || isSaving.current) return;
    isSaving.current = true;
    setSavedOnto(plan);
    remember();
    // With nothing to change, the tasks still note what their source said.
    if (await save(outcome.drafts, { message: summary('done') || undefined })) {
      onClose();
      return onImported?.(outcome);
    }
    isSaving.current = false;
    setSavedOnto(null);
  }

  const footer =
    outcome && count + removed === 0 ? (
      <Button variant="secondary" label={t('import.nothingChanges')} onPress={confirm} />
    ) : (
      <Button
        label={lacks ? t(`import.ask.first.${lacks}`) : outcome ? summary('save') : t('import.open')}
        disabled={!outcome?.drafts || isStale}
        busy={savedOnto !== null}
        onPress={confirm}
      />
    );

  return (
    <Sheet large title={t('import.open')} onClose={onClose} footer={footer}>
      <View style={styles.source}>
        <Icon name="document-text-outline" />
        <Text bold numberOfLines={2} style={styles.name}>
          {opened.name ?? t('import.choose.pasted')}
        </Text>
        <Button variant="plain" label={t('import.choose.another')} onPress={onBack} />
      </View>
      {opened.tables.length > 1 && (
        <Select
          label={t('import.sheet')}
          value={answers.sheet}
          options={opened.tables.map(({ name }, value) => ({ value, label: name }))}
          onChange={chooseSheet}
        />
      )}
      {spelling && <EncodingChoice spelling={spelling} onChange={opened.readAs} />}
      {reading.fault && <Banner tone="danger" message={t(`import.fault.${reading.fault}`, IMPORT_LIMITS)} />}
      {reading.doubt && (
        <DateOrderQuestion
          doubt={reading.doubt}
          value={answers.dateOrder}
          onChange={(dateOrder) => answer({ dateOrder })}
        />
      )}
      {outcome?.source && (
        <SourceChoice
          key={`source ${answers.sheet}`}
          source={outcome.source}
          known={outcome.sources}
          onChange={(source) => chooser.choose({ source })}
        />
      )}
      {reading.hasUnreadDays && <Banner message={t('import.unreadDays')} />}
      {(['company', 'location'] as const).map(
        (field) =>
          outcome &&
          outcome.unnamed[field] > 0 && (
            <FallbackQuestion
              key={field}
              field={field}
              count={outcome.unnamed[field]}
              setup={plan.setup}
              value={answers.fallbacks[field]}
              onChange={(name) => answer({ fallbacks: { ...answers.fallbacks, [field]: name } })}
            />
          ),
      )}
      {reading.fault !== 'tooManyRows' && (
        <ColumnChoices
          key={answers.sheet}
          table={opened.tables[answers.sheet]}
          reading={reading}
          onChange={(chosen) => answer({ columns: { ...answers.columns, ...chosen } })}
          onChangeKind={(isLog) => answer({ isLog, columns: {} })}
        />
      )}
      {reading.fillDown !== null && (
        <CheckRow
          label={t('import.fillDown')}
          checked={reading.fillDown}
          onChange={(fillDown) => answer({ fillDown })}
        />
      )}
      {outcome?.isLong && (
        <Segmented
          label={t('import.reach.label')}
          value={answers.whole ? 'all' : 'soon'}
          options={(['soon', 'all'] as const).map((value) => ({ value, label: t(`import.reach.${value}`) }))}
          onChange={(reach) => answer({ whole: reach === 'all' })}
        />
      )}
      {!plan.isWhole && <Loading />}
      {outcome && <SameTaskQuestions questions={outcome.questions} wording={wording} chooser={chooser} />}
      {outcome && <MissingTasks missing={outcome.missing} wording={wording} chooser={chooser} />}
      {(outcome || reading.skipped.length > 0) && (
        <OutcomeRows reading={reading} outcome={outcome} wording={wording} chooser={chooser}>
          {outcome && <NamedLists outcome={outcome} chooser={chooser} />}
        </OutcomeRows>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
