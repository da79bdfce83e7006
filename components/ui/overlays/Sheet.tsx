import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';

import { Backdrop } from './Backdrop';
import { IconButton } from '../controls/Button';
import { Overlay } from './Overlay';
import { KeyboardAvoidingView, ScrollBody, View } from '../base/plain';
import { Text } from '../base/Text';
import { ToastOutlet } from './Toast';

interface Props {
  /** Leave it out when the sheet is mounted only while it is open. */
  visible?: boolean;
  title: string;
  /** Asked for by the close button, Escape, Back and a tap outside. */
  onClose: () => void;
  /** It is a screen of the navigator, so the browser's Back closes it already. */
  hasAddress?: boolean;
  children?: ReactNode;
  /** Stays in view below the scrolling body. */
  footer?: ReactNode;
  /** A whole screen on a phone, and a broader dialog on a wide screen. */
  large?: boolean;
  /** False when the body brings its own list. */
  scroll?: boolean;
}

/** Rises from the bottom edge of a phone; a centred dialog on a wide screen. Sheets stack in the order of opening. */
export function Sheet({ visible = true, ...props }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose} hasAddress={props.hasAddress}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, onClose, children, footer, large, scroll = true }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const fullScreen = large && !wide;
  const shape = wide
    ? [styles.dialog, large && styles.largeDialog]
    : [
        fullScreen ? [styles.fill, { paddingTop: insets.top }] : [styles.bottomSheet, { marginTop: insets.top + 64 }],
        { paddingBottom: insets.bottom },
      ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={[styles.fill, styles.anchor, wide ? styles.centre : styles.bottom]}>
        <Backdrop onPress={onClose} />
        <NativeView style={[styles.panel, shape]} onAccessibilityEscape={onClose}>
          <View style={styles.head}>
            <Text variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} color={colors.textSecondary} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollBody contentContainerStyle={styles.body}>{children}</ScrollBody>
          ) : (
            <View style={[styles.body, styles.ownList]}>{children}</View>
          )}
          {fullScreen && <ToastOutlet />}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </NativeView>
        {!fullScreen && <ToastOutlet floating={wide ? { bottom: space.sm } : { top: insets.top + space.sm }} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  anchor: { position: 'relative' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { alignItems: 'center', justifyContent: 'center', paddingVertical: 64 },
  bottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
  bottomSheet: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  dialog: { width: 480, borderRadius: radius.md },
  largeDialog: { width: 720 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.sm,
  },
  body: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  ownList: { flexGrow: 1, flexShrink: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
