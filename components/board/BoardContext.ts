import type { TFunction } from 'i18next';
import { createContext, useContext } from 'react';

import type { SelectionStore } from '@/hooks/board/useSelection';
import type { Activity, Day, Week } from '@/models/types';

import type { CardFace } from './cards/cardFace';
import type { Drag } from './drag/createDrag';

/** What every card needs. Nothing here changes with the plan, since a change would redraw them all. */
export interface BoardTools {
  t: TFunction;
  drag: Drag;
  selection: SelectionStore;
  /** At the first week that is shown, unless another is named. */
  openActivity(activityId: string, week?: Week): void;
  /** Each of these selects while work is being selected. Otherwise a card or row opens, and a lane takes new work. */
  pressCard(face: CardFace): void;
  pressRow(activity: Activity, week: Week | undefined, isSelectable: boolean): void;
  pressLane(laneId: string): void;
  pressDay(day: Day): void;
  selectRows(activities: readonly Activity[]): void;
}

export const BoardContext = createContext<BoardTools | null>(null);

export const useBoardTools = (): BoardTools => useContext(BoardContext) as BoardTools;
