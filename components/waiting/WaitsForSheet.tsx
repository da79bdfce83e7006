import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { nameOf } from '@/components/activity/moveText';
import { REASON_ICONS } from '@/components/activity/reasonIcons';
import { FormSheet } from '@/components/FormSheet';
import { Chip, Row, Text, TextField, View } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useProblemText } from '@/hooks/useProblemText';
import { usePlan } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { fieldProblems } from '@/models/changes/checkFields';
import { cleanText } from '@/models/text';
import { type Activity, REASON_CATEGORIES, type ReasonCategory } from '@/models/types';
import { constraintsToWaitFor, tasksToFollow } from '@/models/waiting/choices';

import { useWaitingActions } from './useWaitingActions';
import { kindAndClearer, taskDetail } from './wording';

const MOST_OFFERED = 4;

interface Props {
  activities: readonly Activity[];
  /** `saved` is false when the user has cancelled. */
  onClose(saved: boolean): void;
}

/** One line either finds a constraint or a task to wait for, or names a new constraint. */
export function WaitsForSheet({ activities, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t, setup } = wording;
  const problemText = useProblemText();
  const actions = useWaitingActions();
  const plan = usePlan((latest) => latest);
  const [typed, setTyped] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const saving = useRef(false);
  const search = useDeferredValue(typed);
  const name = cleanText(typed);
  const [problem] = fieldProblems('constraint', { name });
  const error = name ? problem && problemText(problem) : hasTried ? t('waiting.add.typeFirst') : undefined;
  const constraints = constraintsToWaitFor(activities, search, setup);
  const tasks = tasksToFollow(activities, search, plan);

  async function answer(save: () => Promise<boolean>): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    if (await save()) onClose(true);
    saving.current = false;
  }

  async function raise(category: ReasonCategory): Promise<void> {
    setHasTried(true);
    if (!problem) await answer(() => actions.raise(activities, name, category));
  }

  const heading = (text: string): ReactElement => (
    <Text variant="small" bold secondary>
      {text}
    </Text>
  );
  const offered = (title: string, rows: ReactElement[], count: number): ReactElement | false =>
    count > 0 && (
      <View role="group" aria-label={title}>
        {heading(title)}
        {rows}
        {count > rows.length && (
          <Text variant="small" color={colors.textMuted}>
            {t('waiting.add.more', { count: count - rows.length })}
          </Text>
        )}
      </View>
    );

  return (
    <FormSheet large title={t('waiting.title')} dirty={name !== ''} onClose={() => onClose(false)}>
      <Text secondary>{nameOf(t, activities)}</Text>
      <TextField
        autoFocus
        label={t('waiting.field.name')}
        placeholder={t('waiting.add.placeholder')}
        value={typed}
        onChangeText={setTyped}
        error={error}
      />
      <View role="group" aria-label={t('waiting.add.kind')} style={styles.section}>
        {heading(t('waiting.add.kind'))}
        <View style={styles.kinds}>
          {REASON_CATEGORIES.map((each) => (
            <Chip key={each} icon={REASON_ICONS[each]} label={t(`common.reason.${each}`)} onPress={() => raise(each)} />
          ))}
        </View>
      </View>
      <View style={styles.offers}>
        {offered(
          t('waiting.add.constraints'),
          constraints
            .slice(0, MOST_OFFERED)
            .map((constraint) => (
              <Row
                key={constraint.id}
                icon="flag-outline"
                label={constraint.name}
                detail={kindAndClearer(wording, constraint)}
                onPress={() => answer(() => actions.waitFor(activities, constraint))}
              />
            )),
          constraints.length,
        )}
        {offered(
          t('waiting.add.tasks'),
          tasks
            .slice(0, MOST_OFFERED)
            .map((task) => (
              <Row
                key={task.id}
                icon="git-branch-outline"
                label={task.title}
                detail={taskDetail(wording, task)}
                onPress={() => answer(() => actions.waitFor(activities, { id: task.id, name: task.title }))}
              />
            )),
          tasks.length,
        )}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // Tall enough for all of them, so that the field stays put while the matches dwindle.
  offers: { minHeight: 460, gap: space.md },
  section: { gap: space.xs },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
