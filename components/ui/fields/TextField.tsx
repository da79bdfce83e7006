import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, space } from '@/constants/theme';

import { controlStyles, Field, type FieldProps } from './Field';
import { FocusOnceShown } from './FocusOnceShown';
import { Icon, type IconName } from '../base/Icon';
import { View } from '../base/plain';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  'aria-invalid'?: boolean;
  /** Enter submits and leaves the cursor here, ready for the next entry. */
  keepFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  style,
  icon,
  keepFocus,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current as TextInput, []);
  return (
    <Field {...{ label, hideLabel, error, hint, style }}>
      {(control) => (
        <View style={styles.around}>
          {input.autoFocus && <FocusOnceShown field={field} />}
          <TextInput
            ref={field}
            placeholderTextColor={colors.textMuted}
            // react-native-web knows only the older of these two.
            {...(keepFocus && { submitBehavior: 'submit', blurOnSubmit: false })}
            {...control}
            {...input}
            style={[
              controlStyles.box,
              controlStyles.text,
              input.multiline && !keepFocus && styles.multiline,
              icon && styles.afterIcon,
              error || input['aria-invalid'] ? controlStyles.invalid : null,
            ]}
          />
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} color={colors.textMuted} />
            </View>
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  around: { position: 'relative' },
  multiline: { minHeight: 88, paddingVertical: space.sm, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: 38 },
  icon: { position: 'absolute', top: 0, bottom: 0, left: 10, justifyContent: 'center', pointerEvents: 'none' },
});
