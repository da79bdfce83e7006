import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over everything that was shown before it. On the web it holds the focus, and gives it back on closing. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  // iOS presents one Modal per view controller, so a dialog asked for from a sheet would never appear.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
