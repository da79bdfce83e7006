import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { useLatestCallback } from '@/hooks/useLatestCallback';
import { noteSystemSheetClosed, systemSheet } from '@/services/platform/systemSheet';

import { SheetIsShown } from '../fields/FocusOnceShown';
import { Framed, FramedContent } from '../layout/Framed';
import { useOpenSheet } from './openSheets';

interface Props {
  label: string;
  onClose: () => void;
  hasAddress?: boolean;
  children: ReactNode;
}

/** Lies over everything that was shown before it. On the web it holds the focus, and gives it back on closing. */
export function Overlay({ label, onClose, hasAddress, children }: Props): ReactElement {
  const close = useLatestCallback(onClose);
  // react-native-web takes the dialog's role from a covered Modal, but leaves it to screen readers.
  const { covered } = useOpenSheet(hasAddress ? null : close);
  // A sheet makes room only for a keyboard that opens after it. Its own field takes the focus later, once it is drawn.
  useLayoutEffect(() => void (Platform.OS !== 'web' && Keyboard.dismiss()), []);
  const [isShown, setIsShown] = useState(false);
  const modal = useMemo(
    () => (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        aria-hidden={covered}
        onRequestClose={close}
        onShow={() => setIsShown(Platform.OS === 'web')}
      >
        <FramedContent />
      </Modal>
    ),
    [label, covered, close],
  );
  // iOS presents one Modal per view controller, so a dialog asked for from a sheet would never appear.
  if (Platform.OS === 'ios') return <OnWindow>{children}</OnWindow>;
  return (
    <SheetIsShown value={isShown}>
      <Framed frame={modal}>{children}</Framed>
    </SheetIsShown>
  );
}

function OnWindow({ children }: { children: ReactNode }): ReactElement {
  const aside = useStore(systemSheet, ({ isOpen }) => isOpen);
  // React Native's share sheet reports no end when the user picks an app and cancels there.
  useLayoutEffect(noteSystemSheetClosed, []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside}>
      <View collapsable={false} aria-hidden={aside} style={[styles.fill, aside && styles.aside]}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, aside: { opacity: 0, pointerEvents: 'none' } });
