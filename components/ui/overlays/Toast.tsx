import { type ReactElement, useDeferredValue, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radius, shadow, space } from '@/constants/theme';
import { useIsDragging } from '@/hooks/useIsDragging';
import { useTranslation } from '@/hooks/useTranslation';

import type { Action } from '../Banner';
import { IconButton } from '../controls/Button';
import { View } from '../base/plain';
import { Text } from '../base/Text';
import { Touchable } from '../controls/Touchable';

export interface Toast {
  message: string;
  action?: Action;
  /** A second offer, such as "Re-plan next week" beside Undo. */
  secondAction?: Action;
  /** Lets `hideToast` take this one away when it is no longer true, and leave any other. */
  topic?: string;
  /** Waits for a toast that offers something, such as Undo, to end. */
  waits?: boolean;
}

interface ToastState {
  toast: Toast | null;
  /** Each open sheet has an outlet. Only the last one draws, so the toast is never under a sheet. */
  outlets: string[];
  /** The screen in front has a place of its own for toasts. */
  screenPlaces: boolean;
  typing: boolean;
}

const useToasts = create<ToastState>(() => ({ toast: null, outlets: [], screenPlaces: false, typing: false }));

const SHOWN_MS = 5_000;
/** Time to take off a glove. */
const SHOWN_WITH_ACTION_MS = 10_000;
/** From this width the header has room for a toast between the menu and the badge. */
const ROOMY_HEADER = 660;
let timer: ReturnType<typeof setTimeout> | undefined;
let waiting: Toast | undefined;

/** Shows a short message in place of the previous one. */
export function showToast(toast: Toast): void {
  const shown = useToasts.getState().toast;
  if (toast.waits && shown?.action && shown.topic !== toast.topic) {
    waiting = toast;
    return;
  }
  if (waiting?.topic === toast.topic) waiting = undefined;
  clearTimeout(timer);
  timer = setTimeout(showNext, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToasts.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function showNext(): void {
  const next = waiting;
  hideToast();
  if (next) showToast(next);
}

export function hideToast(topic?: string): void {
  if (!topic || waiting?.topic === topic) waiting = undefined;
  if (topic && useToasts.getState().toast?.topic !== topic) return;
  clearTimeout(timer);
  useToasts.setState({ toast: null });
}

function useFlag(flag: 'screenPlaces' | 'typing', on: boolean): void {
  useEffect(() => {
    if (!on) return;
    useToasts.setState({ [flag]: true });
    return () => useToasts.setState({ [flag]: false });
  }, [flag, on]);
}

/** While `on`, the calling screen's `ToastPlace`s draw toasts, and `ToastHost` does not. */
export const useOwnToastPlaces = (on: boolean): void => useFlag('screenPlaces', on);

/** While `on`, toasts keep clear of the keyboard. */
export const useToastAboveKeyboard = (on: boolean): void => useFlag('typing', on);

/** For screens with no place of their own. The toast takes a strip at the foot, so it covers nothing. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = useToasts((state) => (state.outlets.length === 0 && !state.screenPlaces ? state.toast : null));
  return <ToastBar toast={toast} style={toast && [styles.strip, { paddingBottom: insets.bottom + space.xs }]} />;
}

interface PlaceProps {
  /** Over the title where the header has room; else in a strip at the foot, or below the header during typing. */
  at: 'title' | 'belowHeader' | 'foot';
  style?: StyleProp<ViewStyle>;
}

export function ToastPlace({ at, style }: PlaceProps): ReactElement {
  const roomy = useWindowDimensions().width >= ROOMY_HEADER;
  const latest = useToasts(({ toast, outlets, screenPlaces, typing }) => {
    const place = roomy ? 'title' : typing ? 'belowHeader' : 'foot';
    return screenPlaces && outlets.length === 0 && place === at ? toast : null;
  });
  // The strip must not come or go under a card that is being dragged.
  const dragging = useIsDragging((lifted) => lifted && at === 'foot');
  const [toast, setToast] = useState(latest);
  if (!dragging && toast !== latest) setToast(latest);
  return <ToastBar toast={toast} style={at === 'foot' ? toast && styles.strip : [styles.floating, style]} />;
}

/** A sheet's place for toasts: a strip, or where `floating` puts them. */
export function ToastOutlet({ floating }: { floating?: ViewStyle }): ReactElement {
  const id = useId();
  useEffect(() => {
    useToasts.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => useToasts.setState(({ outlets }) => ({ outlets: outlets.filter((each) => each !== id) }));
  }, [id]);
  const toast = useToasts((state) => (state.outlets.at(-1) === id ? state.toast : null));
  return <ToastBar toast={toast} style={floating ? [styles.floating, floating] : toast && styles.strip} />;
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
          <View style={styles.actions}>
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
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              color={colors.tabInactive}
              onPress={() => hideToast()}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', pointerEvents: 'box-none' },
  strip: { padding: space.xs },
  floating: { position: 'absolute', left: space.md, right: space.md },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    width: '100%',
    maxWidth: 720,
    paddingLeft: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.text,
    ...shadow,
  },
  message: { flexBasis: 140, flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  // Where they would squeeze the message, they go below it.
  actions: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  action: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: space.sm },
});
