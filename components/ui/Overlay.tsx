import { type ReactElement, type ReactNode, useEffect, useId, useMemo } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { useLatestCallback } from '@/hooks/useLatestCallback';

import { Framed, FramedContent } from './Framed';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const useOpenIds = create<string[]>(() => []);

function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenIds.setState((open) => [...open, id], true);
    return () => useOpenIds.setState((open) => open.filter((each) => each !== id), true);
  }, [id]);
  return useOpenIds((open) => open.includes(id) && open.at(-1) !== id);
}

/** Lies over everything that was shown before it. On the web it holds the focus, and gives it back on closing. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  // react-native-web takes the dialog's role from a covered Modal, but leaves it to screen readers.
  const covered = useIsCovered();
  const close = useLatestCallback(onClose);
  const modal = useMemo(
    () => (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        aria-hidden={covered}
        onRequestClose={close}
      >
        <FramedContent />
      </Modal>
    ),
    [label, covered, close],
  );
  // iOS presents one Modal per view controller, so a dialog asked for from a sheet would never appear.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return <Framed frame={modal}>{children}</Framed>;
}
