import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

import type { SelectedIds } from '@/hooks/board/useSelection';

import type { Drag } from './drag/createDrag';

/** What every card needs. Nothing here changes with the plan, since a change would redraw them all. */
export interface BoardTools {
  t: TFunction;
  drag: Drag;
  selectedIds: SelectedIds;
  openActivity(activityId: string): void;
  /** Each of these selects while cards are being selected. Otherwise a card opens, and a lane takes new work. */
  pressCard(activityId: string): void;
  pressLane(laneId: string): void;
  pressDay(column: number): void;
}

export const BoardContext = createContext<BoardTools | null>(null);

export const useBoardTools = (): BoardTools => useContext(BoardContext) as BoardTools;
