import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, size, space } from '@/constants/theme';

import { KeyboardAvoidingView, ScrollBody } from '../base/plain';

interface Props {
  children: ReactNode;
  maxWidth?: number;
  /** For a screen with no header: keeps clear of the status bar, and centres short content. */
  centred?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body, clear of the keyboard and the phone's edges. */
export function Page({ children, maxWidth = size.page, centred, contentStyle }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // iOS insets the scroll view itself. Android draws edge to edge, so its window no longer shrinks for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      keyboardVerticalOffset={centred ? 0 : insets.top + size.header}
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScrollBody
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[
          styles.content,
          { maxWidth, paddingBottom: insets.bottom + space.xl },
          centred && { justifyContent: 'center', paddingTop: insets.top + space.md },
          contentStyle,
        ]}
      >
        {children}
      </ScrollBody>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', gap: space.md, padding: space.md },
});
