import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

import type { Drag } from './drag/createDrag';

/** What every card needs. Nothing here changes with the plan, since a change would redraw them all. */
export interface BoardTools {
  t: TFunction;
  drag: Drag;
  openActivity(activityId: string): void;
}

export const BoardContext = createContext<BoardTools | null>(null);

export const useBoardTools = (): BoardTools => useContext(BoardContext) as BoardTools;
