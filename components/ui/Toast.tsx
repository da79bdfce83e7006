import { type ReactElement, useDeferredValue, useEffect, useId } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radius, shadow, size, space } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';

import type { Action } from './Banner';
import { IconButton } from './Button';
import { View } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  action?: Action;
  /** A second offer, such as "Re-plan next week" beside Undo. */
  secondAction?: Action;
  /** Lets `hideToast` take this one away when it is no longer true, and leave any other. */
  topic?: string;
}

interface ToastState {
  toast: Toast | null;
  /** Each open sheet has an outlet. Only the last one draws, so the toast is never under a sheet. */
  outlets: string[];
  clearance: number;
  atTop: boolean;
}

const useToasts = create<ToastState>(() => ({ toast: null, outlets: [], clearance: 0, atTop: false }));

const SHOWN_MS = 5_000;
/** Time to take off a glove. */
const SHOWN_WITH_ACTION_MS = 10_000;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a short message in place of the previous one. */
export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToasts.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(topic?: string): void {
  if (topic && useToasts.getState().toast?.topic !== topic) return;
  clearTimeout(timer);
  useToasts.setState({ toast: null });
}

/** Lifts toasts over `height` px of the calling screen's own controls, just above the tab bar. */
export function useToastClearance(height: number): void {
  useEffect(() => {
    const add = (px: number): void => useToasts.setState(({ clearance }) => ({ clearance: clearance + px }));
    add(height);
    return () => add(-height);
  }, [height]);
}

/** While `on`, toasts lie over the header, clear of the calling screen and of the keyboard. */
export function useToastAtTop(on: boolean): void {
  useEffect(() => {
    if (!on) return;
    useToasts.setState({ atTop: true });
    return () => useToasts.setState({ atTop: false });
  }, [on]);
}

/** Where toasts appear while no sheet is open. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const atTop = useToasts((state) => state.atTop);
  const bottom = insets.bottom + size.tabBar + space.sm + useToasts((state) => state.clearance);
  const toast = useToasts((state) => (state.outlets.length === 0 ? state.toast : null));
  return <ToastBar toast={toast} style={atTop ? { top: insets.top + 2 } : { bottom }} />;
}

export function ToastOutlet({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const id = useId();
  useEffect(() => {
    useToasts.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => useToasts.setState(({ outlets }) => ({ outlets: outlets.filter((each) => each !== id) }));
  }, [id]);
  const toast = useToasts((state) => (state.outlets.at(-1) === id ? state.toast : null));
  return <ToastBar toast={toast} style={style} />;
}

function ToastBar({ toast: latest, style }: { toast: Toast | null; style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  // The change that a toast reports is painted first. Hiding does not wait, so its action cannot be pressed twice.
  const deferred = useDeferredValue(latest);
  const toast = latest && deferred;
  return (
    <View aria-live="polite" style={[styles.place, style]}>
      {toast && (
        <View testID="toast" style={styles.toast}>
          <Text variant="small" color={colors.onPrimary} style={styles.message}>
            {toast.message}
          </Text>
          {[toast.secondAction, toast.action].map(
            (action) =>
              action && (
                <Touchable
                  key={action.label}
                  style={styles.action}
                  onPress={() => {
                    hideToast();
                    action.onPress();
                  }}
                >
                  <Text variant="small" bold color={colors.tabActive}>
                    {action.label}
                  </Text>
                </Touchable>
              ),
          )}
          <IconButton icon="close" label={t('common.dismiss')} color={colors.tabInactive} onPress={() => hideToast()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 520,
    paddingLeft: space.lg,
    borderRadius: radius.sm,
    backgroundColor: colors.text,
    ...shadow,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '32%', justifyContent: 'center', paddingHorizontal: space.sm },
});
