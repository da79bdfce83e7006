import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useLeaveGuard } from '@/components/activity/useLeaveGuard';
import { LinesField } from '@/components/import/LinesField';
import { usePastedEntries } from '@/components/import/usePastedEntries';
import { IconButton, Text, TextField, View } from '@/components/ui';
import { colors, radius, size, space } from '@/constants/theme';
import { useProjectSync, useReadOnly } from '@/hooks/useProject';
import { type FieldErrors, type SetupDraft, useSetupEdits } from '@/components/setup/useSetupEdits';
import type { ListKind } from '@/models/plan/setupLists';

interface Props {
  kind: ListKind;
  /** Enter goes from each field to the next, and from the last one adds the row. Pasted lines add a row each. */
  fields: { name: string; label: string; flex?: number }[];
  /** The rest of the new row, read at the moment of adding. */
  more?: () => object;
  buttonLabel: string;
  autoFocus?: boolean;
}

type Typed = Record<string, string>;

/** A component, so that only a line with text in it listens to the navigator. */
function LeaveGuard(): null {
  useLeaveGuard(true);
  return null;
}

/** The last line of a list. It empties at once, so that the next row can be typed while this one is being stored. */
export function AddEntry({ kind, fields, more, buttonLabel, autoFocus }: Props): ReactElement | null {
  const sync = useProjectSync();
  const edits = useSetupEdits();
  const pastedEntries = usePastedEntries(kind);
  const blank: Typed = Object.fromEntries(fields.map(({ name }) => [name, '']));
  const [typed, setTyped] = useState(blank);
  const [errors, setErrors] = useState<FieldErrors>({});
  const inputs = useRef<(TextInput | null)[]>([]);
  const lastSave = useRef(Promise.resolve(true));
  if (useReadOnly()) return null;

  const [first] = fields;
  const isPasted = /\S\s*[\n\t]\s*\S/.test(typed[first.name]);

  async function add(): Promise<void> {
    const targetId = sync.newId();
    const draft = (): SetupDraft => ({ kind, targetId, set: { ...typed, ...more?.() } }) as SetupDraft;
    const pasted = isPasted ? pastedEntries(typed[first.name], more) : null;
    const found = pasted ? { [first.name]: pasted.error } : edits.check(draft());
    const wrong = fields.findIndex(({ name }) => found[name]);
    setErrors(found);
    inputs.current[Math.max(wrong, 0)]?.focus();
    if (wrong >= 0) return;
    setTyped(blank);
    // The rest of a row, such as its colour, depends on the rows before it, which may still be being stored.
    lastSave.current = lastSave.current.then(() => pasted?.save() ?? edits.save(draft()));
    if (!(await lastSave.current)) setTyped((now) => (Object.values(now).some(Boolean) ? now : typed));
  }

  const message = Object.values(errors).find(Boolean);
  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        {fields.map(({ name, label, flex = 1 }, index) => {
          const isLast = index === fields.length - 1 || isPasted;
          const Input = index === 0 ? LinesField : TextField;
          if (isPasted && index > 0) return null;
          return (
            <Input
              key={name}
              ref={(input) => void (inputs.current[index] = input)}
              {...(index === 0 && { holds: kind === 'workBreakdown' ? 'code' : kind })}
              hideLabel
              keepFocus
              label={label}
              placeholder={label}
              aria-invalid={Boolean(errors[name])}
              autoFocus={autoFocus && index === 0}
              autoCorrect={false}
              returnKeyType={isLast ? 'done' : 'next'}
              value={typed[name]}
              onChangeText={(text: string) => {
                setTyped((now) => ({ ...now, [name]: text }));
                setErrors({});
              }}
              onSubmitEditing={isLast ? add : () => inputs.current[index + 1]?.focus()}
              style={{ flex }}
            />
          );
        })}
        <IconButton icon="add" label={buttonLabel} color={colors.roundButtonIcon} onPress={add} style={styles.add} />
      </View>
      {Object.values(typed).some((text) => text.trim()) && <LeaveGuard />}
      {message ? (
        <Text role="alert" variant="small" color={colors.danger}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  add: { width: size.target, borderRadius: radius.sm, backgroundColor: colors.roundButton },
});
