import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useReadOnly } from '@/hooks/useProject';
import {
  BACKLOG_GROUPS,
  isDismissable,
  type BacklogEntry,
  type BacklogGroup,
  type GroupedBacklog,
} from '@/models/board/backlogGroups';
import { type MarkContext, markOf } from '@/models/board/mark';
import { canEditWorkOf } from '@/models/plan/rights';
import { weekOf } from '@/models/plan/weeks';

import { useBoardTools } from '../BoardContext';
import type { SideAction } from './BacklogCard';
import { BACKLOG_CARD, type BacklogFace, backlogFace, type BacklogFit, backlogFit } from './backlogFace';
import { headingHeight } from './GroupHeading';

export interface CardRow {
  entry: BacklogEntry;
  face: BacklogFace & BacklogFit;
  /** It can be dragged and selected. */
  movable: boolean;
  side?: SideAction;
}

/** A group's heading, or with `card` one of its cards. `length` includes the gap below. */
export interface BacklogRow {
  key: string;
  group: BacklogGroup;
  top: number;
  length: number;
  card?: CardRow;
}

const SIDE_ACTIONS: Partial<Record<BacklogGroup, SideAction>> = {
  dismissed: 'restore',
  deleted: 'restore',
};

/** Sizing thousands of cards would hold up the board, so the rows stop at `limit`. */
export function useBacklogRows(
  groups: GroupedBacklog,
  openGroups: Record<BacklogGroup, boolean>,
  cardWidth: number,
  limit: number,
  { plan, today }: MarkContext,
): BacklogRow[] {
  const { t } = useBoardTools();
  const format = useFormat();
  const { setup } = plan;
  const me = useMe();
  const readOnly = useReadOnly();
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    const rows: BacklogRow[] = [];
    const thisWeek = weekOf(today, setup.project);
    let top = 0;
    const add = (row: Omit<BacklogRow, 'top'>): void => {
      rows.push({ ...row, top });
      top += row.length;
    };
    for (const group of BACKLOG_GROUPS) {
      if (groups[group].length === 0 || rows.length >= limit) continue;
      add({ key: group, group, length: headingHeight(fontScale) });
      for (const entry of openGroups[group] ? groups[group].slice(0, limit - rows.length) : []) {
        const { activity, miss, continues = false } = entry;
        const canEdit = !readOnly && canEditWorkOf(setup, me, activity.companyId);
        const action = isDismissable(entry, thisWeek, setup.project) ? 'dismiss' : SIDE_ACTIONS[group];
        const side = canEdit ? action : undefined;
        const mark = markOf({ activity, cards: miss ? [miss] : [], continues }, { plan, today });
        const face = backlogFace(entry, mark, thisWeek, setup, t, format);
        const fit = backlogFit(face, cardWidth - (side ? size.target : 0), fontScale);
        const movable = canEdit && group !== 'deleted' && group !== 'elsewhere';
        const card = { entry, face: { ...face, ...fit }, movable, side };
        add({ key: `${group}/${activity.id}`, group, length: fit.height + BACKLOG_CARD.gap, card });
      }
    }
    return rows;
  }, [groups, openGroups, cardWidth, limit, plan, today, setup, me, readOnly, fontScale, t, format]);
}
