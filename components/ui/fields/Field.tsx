import { type ReactElement, type ReactNode, useEffect, useId, useRef } from 'react';
import { Platform, type StyleProp, StyleSheet, type View as NativeView, type ViewStyle } from 'react-native';

import { colors, fontSize, radius, size, space } from '@/constants/theme';

import { View } from '../base/plain';
import { Text } from '../base/Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Lets a form bring a wrong field into view. A phone's pickers take no focus, so they leave it unset. */
export type FocusRef = (control: { focus(): void } | null) => void;

interface ControlProps {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: (control: ControlProps) => ReactNode }): ReactElement {
  const noteId = useId();
  const note = error || hint;
  const view = useRef<NativeView>(null);
  useEffect(() => {
    if (error && Platform.OS === 'web') (view.current as unknown as Element).scrollIntoView({ block: 'nearest' });
  }, [error]);
  return (
    <View ref={view} style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="small" bold secondary>
          {label}
        </Text>
      )}
      {children({ 'aria-label': label, 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined })}
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? colors.danger : colors.textSecondary}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.sm,
    backgroundColor: colors.input,
  },
  // Under 16 px, Safari on a phone zooms the page when a field takes the focus.
  text: { fontSize: fontSize.body, color: colors.text },
  invalid: { borderColor: colors.danger },
});
