import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button, type ButtonVariant, type IconName } from '@/components/ui';
import { colors, shadow, space } from '@/constants/theme';
import { useActivityActions } from '@/hooks/useActivityActions';
import type { Commitment } from '@/models/promises';

/** Lets a screen do something of its own around an action, such as saving its form first. */
export type RunAction = (action: () => unknown) => void;

interface Props {
  commitment: Commitment;
  run: RunAction;
  /** In a list, each button's name also says whose it is. */
  nameEach?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * Complete and Incomplete for one week's promise, or Undo once it is marked. Undo never takes the place of Complete,
 * where a double tap would press it.
 */
export function MarkButtons({ commitment, run, nameEach, style }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useActivityActions();
  const { activity, promise, movedOn } = commitment;
  const { week, outcome } = promise;

  const button = (label: string, icon: IconName, variant: ButtonVariant, action: () => unknown): ReactElement => (
    <Button
      {...{ label, icon, variant }}
      aria-label={nameEach ? `${label}: ${activity.title}` : undefined}
      onPress={() => run(action)}
      style={styles.button}
    />
  );

  const replan = outcome === 'incomplete' && !movedOn && actions.replanAction(activity, week);
  const complete = (): unknown => actions.markComplete(activity, week);
  return (
    <View style={[styles.buttons, style]}>
      {replan ? (
        button(replan.label, 'arrow-redo-outline', 'secondary', replan.onPress)
      ) : outcome ? (
        <View style={styles.place} />
      ) : (
        button(t('activity.action.complete'), 'checkmark-circle', 'success', complete)
      )}
      {outcome
        ? button(t('common.undo'), 'arrow-undo-outline', 'secondary', () => actions.reopen(activity, week))
        : button(t('activity.action.incomplete'), 'close-circle', 'danger', () =>
            actions.markIncomplete(activity, week),
          )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  place: { flex: 1, paddingHorizontal: space.sm },
  button: { flex: 1, minHeight: 52, paddingHorizontal: space.sm, backgroundColor: colors.surface, ...shadow },
});
