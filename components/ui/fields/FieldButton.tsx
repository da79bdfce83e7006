import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';

import { controlStyles } from './Field';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  text: string;
  icon: IconName;
  'aria-invalid': boolean;
}

/** Looks like a field, and opens the phone's picker for its value. */
export function FieldButton({ text, icon, style, ...rest }: Props): ReactElement {
  return (
    <Touchable
      aria-valuetext={text}
      {...rest}
      style={[controlStyles.box, styles.row, rest['aria-invalid'] && controlStyles.invalid, style]}
    >
      <Text style={styles.text}>{text}</Text>
      <Icon name={icon} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
