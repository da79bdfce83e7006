import type { ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

type Props = Pick<ScrollViewProps, 'contentContainerStyle' | 'automaticallyAdjustKeyboardInsets' | 'children'>;

/** Scrolls up and down, by the keyboard too. A tap on a control in it counts although the phone's keyboard is open. */
export const ScrollBody = (props: Props): ReactElement => (
  <ScrollView keyboardShouldPersistTaps="handled" tabIndex={Platform.OS === 'web' ? 0 : undefined} {...props} />
);
