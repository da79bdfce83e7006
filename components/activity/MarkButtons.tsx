import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, IconButton, View } from '@/components/ui';
import { colors, radius, shadow, space, tones } from '@/constants/theme';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useReadOnly } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import type { Commitment } from '@/models/plan/promises';

import { useMarkRights } from './useMarkRights';

/** Lets a screen do something of its own around an action, such as saving its form first. */
export type RunAction = (action: () => unknown) => void;

interface Props {
  commitment: Commitment;
  run: RunAction;
  /** In a list, each button's name also says whose it is. */
  nameEach?: boolean;
  /** Icons alone and no Re-plan, to stand beside a row's words on a phone. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Complete and Incomplete for one week's promise, or Undo once it is marked. Undo never takes the place of Complete,
 * where a double tap would press it. It offers only what the user may do.
 */
export function MarkButtons({ commitment, run, nameEach, compact, style }: Props): ReactElement | null {
  const { t } = useTranslation();
  const actions = useActivityActions();
  const { activity, promise, standing } = commitment;
  const { week } = promise;
  const isReadOnly = useReadOnly();
  const rights = useMarkRights(commitment);

  function button(label: string, action: () => unknown, { icon, color, variant, style: fit }: Look): ReactElement {
    const name = nameEach ? `${label}: ${activity.title}` : label;
    const onPress = (): void => run(action);
    if (compact) return <IconButton {...{ icon, color, onPress }} label={name} style={styles.icon} />;
    return <Button {...{ icon, variant, label, onPress }} aria-label={name} style={[styles.button, fit]} />;
  }

  if (standing === 'done' || isReadOnly) return null;
  if (rights.mark) {
    return (
      <View style={[styles.buttons, style]}>
        {button(t('activity.action.complete'), () => actions.markComplete(activity, week), LOOKS.complete)}
        {button(t('activity.action.incomplete'), () => actions.markIncomplete(activity, week), LOOKS.incomplete)}
      </View>
    );
  }
  const replan = !compact && actions.replanAction(activity, week);
  if (!replan && !rights.undo) return null;
  return (
    <View style={[styles.buttons, style]}>
      {replan && button(replan.label, replan.onPress, LOOKS.replan)}
      {rights.undo && button(t('common.undo'), () => actions.reopen(activity, week), LOOKS.undo)}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  button: { minHeight: 52, paddingHorizontal: space.sm, backgroundColor: colors.surface, ...shadow },
  icon: { width: 52, height: 48, borderRadius: radius.sm, backgroundColor: colors.surface, ...shadow },
  fill: { flex: 1 },
  // A single word cannot wrap, so in large type these two stack.
  whole: { flexGrow: 1 },
  undo: { minWidth: 120 },
});

const LOOKS = {
  complete: { icon: 'checkmark-circle', variant: 'success', color: tones.success.mark, style: styles.whole },
  incomplete: { icon: 'close-circle', variant: 'danger', color: tones.danger.mark, style: styles.whole },
  replan: { icon: 'arrow-redo-outline', variant: 'secondary', color: colors.primaryText, style: styles.fill },
  undo: { icon: 'arrow-undo-outline', variant: 'secondary', color: colors.primaryText, style: styles.undo },
} as const;
type Look = (typeof LOOKS)[keyof typeof LOOKS];
