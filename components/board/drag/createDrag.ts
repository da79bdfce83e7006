import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type DropTarget, type Held, isSameTarget, isStretching } from '@/models/board/drop';
import { type Box, contains, type Point } from '@/models/board/layout';

export interface Lifted {
  held: Held;
  /** The card, filling its box. */
  drawing: ReactNode;
  /** Where the card lies in its pane. */
  box: Box;
}

export interface InHand extends Lifted {
  /** Where the finger is on the card. */
  grip: Point;
}

/** A part of the screen that cards come from and go to. Points count from its top left corner. */
export interface Pane {
  cardAt(point: Point): Lifted | null;
  targetAt(point: Point, held: Held): DropTarget | null;
  /** Scrolls if the point is near an edge, by as much as `ms` allow. False if it is not. */
  scrollNear?(point: Point, frame: Box, ms: number): boolean;
}

export interface MountedPane {
  pane(): Pane;
  /** Its place in the window, once measured. */
  frame: Box | null;
  measure(): void;
}

interface DragState {
  lifted: InHand | null;
  target: DropTarget | null;
}

export interface DragListener {
  onLift(): void;
  onDrop(target: DropTarget | null, held: Held): void;
}

/** Points are in the window. Only lifting, a new target and letting go change `state`; each frame changes `corner`. */
export interface Drag {
  state: StoreApi<DragState>;
  /** The top left corner of the card in the hand. */
  corner: StoreApi<Point>;
  panes: Set<MountedPane>;
  listen(listener: DragListener): void;
  press(point: Point): void;
  lift(): void;
  move(point: Point): void;
  drop(): void;
  cancel(): void;
  /** The finger or button is up, whatever became of the drag. */
  release(): void;
  /** False for the click that a browser sends at the end of a drag. */
  isTap(): boolean;
}

/** A card that only passes an edge, on its way to or from the backlog, should not scroll the board. */
const EDGE_DWELL_MS = 200;
/** Nor should one that was lifted near an edge and has not been moved. */
const STILL_PX = 12;
const CLICK_FOLLOWS_MS = 50;

const within = (frame: Box, { x, y }: Point): Point => ({ x: x - frame.left, y: y - frame.top });

export function createDrag(): Drag {
  const state = createStore<DragState>(() => ({ lifted: null, target: null }));
  const corner = createStore<Point>(() => ({ x: 0, y: 0 }));
  const panes = new Set<MountedPane>();
  let listener: DragListener | undefined;
  let pressed: Point = { x: 0, y: 0 };
  let pointer = pressed;
  let source: MountedPane | undefined;
  let moved = false;
  let swallowsTap = false;
  let frameRequest = 0;

  /** Panes may lie inside one another, so the first one there that has an answer gives it. */
  function askPanes<Answer>(point: Point, ask: (pane: MountedPane, local: Point) => Answer | null): Answer | null {
    for (const mounted of panes) {
      const { frame } = mounted;
      const answer = frame && contains(frame, point) && ask(mounted, within(frame, point));
      if (answer) return answer;
    }
    return null;
  }

  function aim(): void {
    const { lifted, target } = state.getState();
    if (!lifted) return;
    const targetIn = ({ pane }: MountedPane, local: Point): DropTarget | null => pane().targetAt(local, lifted.held);
    // An end that is pulled past the last day stays on it, and does not go to the backlog.
    const next =
      isStretching(lifted.held) && source?.frame
        ? targetIn(source, within(source.frame, pointer))
        : askPanes(pointer, targetIn);
    if (!isSameTarget(next, target)) state.setState({ target: next });
  }

  /** Once a frame, and scrolling first: a browser lays the page out again for a scroll that follows any change to it. */
  function followPointer(before: number, dwelt: number): void {
    frameRequest = requestAnimationFrame((now) => {
      const ms = before ? Math.min(now - before, 50) : 0;
      const scrolls = ({ frame, pane }: MountedPane): boolean | null | undefined =>
        frame && pane().scrollNear?.(within(frame, pointer), frame, dwelt < EDGE_DWELL_MS ? 0 : ms);
      const atEdge = moved && state.getState().target !== 'backlog' && [...panes].some(scrolls);
      placeCard();
      aim();
      followPointer(now, atEdge ? dwelt + ms : 0);
    });
  }

  function placeCard(grip = state.getState().lifted?.grip): void {
    if (grip) corner.setState({ x: pointer.x - grip.x, y: pointer.y - grip.y });
  }

  function cancel(): void {
    cancelAnimationFrame(frameRequest);
    if (state.getState().lifted) state.setState({ lifted: null, target: null });
  }

  return {
    state,
    corner,
    panes,
    cancel,
    listen(next) {
      listener = next;
    },
    press(point) {
      if (state.getState().lifted) return;
      pressed = point;
      for (const pane of panes) pane.measure();
    },
    lift() {
      if (state.getState().lifted) return;
      const lifted = askPanes(pressed, (mounted, local) => {
        const card = mounted.pane().cardAt(local);
        source = mounted;
        return card && { ...card, grip: within(card.box, local) };
      });
      if (!lifted) return;
      pointer = pressed;
      moved = false;
      swallowsTap = true;
      placeCard(lifted.grip);
      state.setState({ lifted });
      aim();
      listener?.onLift();
      followPointer(0, 0);
    },
    move(point) {
      pointer = point;
      moved ||= Math.hypot(point.x - pressed.x, point.y - pressed.y) > STILL_PX;
    },
    drop() {
      aim();
      const { lifted, target } = state.getState();
      cancel();
      if (lifted) listener?.onDrop(target, lifted.held);
    },
    release() {
      cancel();
      setTimeout(() => (swallowsTap = state.getState().lifted !== null), CLICK_FOLLOWS_MS);
    },
    isTap: () => !swallowsTap,
  };
}
