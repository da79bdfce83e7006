import type { Backdrop as PhoneBackdrop } from './Backdrop';

/** Not a button, which would take the keyboard's focus first. */
export const Backdrop: typeof PhoneBackdrop = ({ onPress }) => (
  <div aria-hidden style={{ position: 'absolute', inset: 0 }} onClick={() => onPress()} />
);
