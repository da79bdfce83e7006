import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Icon, Text, Touchable, View } from '@/components/ui';
import { colors, space, tones } from '@/constants/theme';
import { useProjectState } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import type { ConstraintRow } from '@/models/waiting/constraints';
import { isLate } from '@/models/waiting/log';

import { useCanEditConstraint } from './useCanEditConstraint';
import { useWaitingActions } from './useWaitingActions';
import { dueText, kindAndClearer } from './wording';

interface Props {
  row: ConstraintRow;
  onOpen(id: string): void;
  /** Called as Clear or Reopen is pressed. */
  onMark?(id: string): void;
  /** A further control, at the end of the line. */
  children?: ReactNode;
}

/** What is missing, who must clear it and by when, with Clear or Reopen. */
export function ConstraintLine({ row, onOpen, onMark, children }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const actions = useWaitingActions();
  const today = useProjectState((state) => state.today);
  const { constraint } = row;
  const { id, name, cleared } = constraint;
  const canEdit = useCanEditConstraint(constraint);
  const late = isLate(row, today);
  const label = t(cleared ? 'waiting.reopen' : 'waiting.clear');

  function mark(): Promise<boolean> {
    onMark?.(id);
    return actions.setCleared(constraint, !cleared);
  }

  return (
    <View style={styles.line}>
      <Touchable onPress={() => onOpen(id)} style={styles.open}>
        <Icon name={cleared ? 'checkmark-circle' : 'flag'} color={cleared ? tones.success.mark : colors.danger} />
        <View style={styles.words}>
          <Text bold>{name}</Text>
          <Text variant="small" secondary>
            {kindAndClearer(wording, constraint)}
          </Text>
          <Text variant="small" bold={late} color={late ? colors.danger : colors.textSecondary}>
            {dueText(wording, row, today)}
          </Text>
        </View>
      </Touchable>
      {canEdit && (
        <Button
          variant={cleared ? 'plain' : 'secondary'}
          label={label}
          aria-label={`${label}: ${name}`}
          onPress={mark}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  open: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
});
