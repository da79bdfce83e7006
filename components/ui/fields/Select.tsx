import { type ComponentProps, type ReactElement, useDeferredValue, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from '../controls/Button';
import { controlStyles, Field, type FieldProps, type FocusRef } from './Field';
import { FieldButton } from './FieldButton';
import { Icon } from '../base/Icon';
import { OptionSearch } from './OptionSearch';
import { Picker } from './Picker';
import { View } from '../base/plain';
import { LONG_LIST } from './SearchList';
import { Sheet } from '../overlays/Sheet';

export interface Option<T> {
  value: T;
  label: string;
}

interface Props<T> extends FieldProps {
  value: T;
  options: readonly Option<T>[];
  onChange: (value: NoInfer<T>) => void;
  /** Shown while `value` is none of the options. To let the user clear it, give an option whose value is null. */
  placeholder?: string;
  disabled?: boolean;
  /** `onChange` saves, so it must not hear of the options that arrow keys pass on the way. */
  savesAtOnce?: boolean;
  ref?: FocusRef;
}

type ControlProps = Parameters<ComponentProps<typeof Field>['children']>[0];

/** Safari ignores a menu's height and padding while it draws its own arrow. */
const NO_BROWSER_ARROW = { appearance: 'none', textOverflow: 'ellipsis' };

export function Select<T extends string | number | null>({
  value,
  options,
  onChange,
  placeholder,
  disabled,
  savesAtOnce,
  ref,
  ...field
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  // Where the iOS wheel stands, while it is open. It reports every stop, and only Done chooses.
  const [wheel, setWheel] = useState<string | null>(null);
  const chosen = options.find((option) => option.value === value);
  const prompt = placeholder ?? t('common.choose');

  // A closed menu shows one option, so hundreds of time zones need not hold up the first frame.
  const listed = useDeferredValue(true, Platform.OS !== 'web');

  // The web's picker hands back strings, so values travel as text everywhere.
  const items = [
    ...(chosen ? [] : [{ value: '', label: prompt }]),
    ...options.filter((each) => listed || each === chosen),
  ].map((option) => ({ value: String(option.value), label: option.label }));
  const selectedValue = chosen ? String(value) : '';
  function pick(picked: string | null): void {
    const option = options.find((each) => String(each.value) === picked);
    if (option) onChange(option.value);
  }
  const picker = (props: object): ReactElement => (
    <Picker
      {...{ items, selectedValue }}
      enabled={!disabled}
      waitsForKeys={savesAtOnce}
      onValueChange={pick}
      {...props}
    />
  );

  const closeWheel = (): void => setWheel(null);
  function takeWheel(): void {
    closeWheel();
    if (wheel !== selectedValue) pick(wheel);
  }
  const box = [controlStyles.box, field.error ? controlStyles.invalid : null];
  function menu(control: ControlProps): ReactElement {
    if (Platform.OS === 'web') {
      return (
        <View style={styles.centre}>
          {picker({ ...control, ref, style: [box, controlStyles.text, styles.web, NO_BROWSER_ARROW] })}
          <View style={styles.arrow}>
            <Icon name="chevron-down" color={colors.textSecondary} />
          </View>
        </View>
      );
    }
    if (Platform.OS === 'android') {
      return (
        <View style={[box, styles.android]}>
          {picker({ accessibilityLabel: field.label, style: controlStyles.text })}
        </View>
      );
    }
    // On iOS the picker is a wheel, too tall to sit in a form.
    return (
      <>
        <FieldButton
          {...control}
          text={chosen?.label ?? prompt}
          icon="chevron-down"
          disabled={disabled}
          onPress={() => setWheel(selectedValue)}
        />
        <Sheet
          visible={wheel !== null}
          title={field.label}
          onClose={closeWheel}
          footer={<Button label={t('common.done')} onPress={takeWheel} />}
        >
          {picker({ itemStyle: controlStyles.text, selectedValue: wheel, onValueChange: setWheel })}
        </Sheet>
      </>
    );
  }

  const searchable = options.length > LONG_LIST && !disabled;
  return (
    <Field {...field}>
      {(control) => (
        <View style={styles.line}>
          <View style={styles.menu}>{menu(control)}</View>
          {searchable && <OptionSearch label={field.label} {...{ value, options, onChange }} />}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  menu: { flexGrow: 1, flexShrink: 1 },
  web: { width: '100%', paddingRight: 36, fontFamily: 'System' },
  centre: { position: 'relative', justifyContent: 'center' },
  arrow: { position: 'absolute', right: 10, pointerEvents: 'none' },
  android: { paddingHorizontal: 0 },
});
