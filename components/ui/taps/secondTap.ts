export interface Tap {
  x: number;
  y: number;
  /** When the finger touched, not when a busy app got round to it. */
  at: number;
}

/** Nobody reads a control and decides to press it in less time. */
export const SECOND_TAP_MS = 500;
/** How far a gloved finger strays between the halves of a double tap. */
export const SECOND_TAP_PX = 36;

/** A second tap was aimed before the first had any effect, so it must not act on what the first put there. */
export const isSecondTap = (first: Tap, next: Tap): boolean =>
  next.at - first.at < SECOND_TAP_MS &&
  Math.abs(next.x - first.x) <= SECOND_TAP_PX &&
  Math.abs(next.y - first.y) <= SECOND_TAP_PX;
