import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useReadOnly, useSetup } from '@/hooks/useProject';
import {
  BACKLOG_GROUPS,
  type BacklogEntry,
  type BacklogGroup,
  type GroupedBacklog,
} from '@/models/board/backlogGroups';
import { canEditWorkOf } from '@/models/plan/rights';

import { useBoardTools } from '../BoardContext';
import type { SideAction } from './BacklogCard';
import { BACKLOG_CARD, type BacklogFace, backlogFace, backlogFit } from './backlogFace';
import { headingHeight } from './GroupHeading';

export interface CardRow {
  entry: BacklogEntry;
  face: BacklogFace & { lines: number };
  height: number;
  canEdit: boolean;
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
  missed: 'dismiss',
  dismissed: 'restore',
  deleted: 'restore',
};

/** Sizing thousands of cards would hold up the board, so the rows stop at `limit`. */
export function useBacklogRows(
  groups: GroupedBacklog,
  openGroups: Record<BacklogGroup, boolean>,
  cardWidth: number,
  limit: number,
): BacklogRow[] {
  const { t } = useBoardTools();
  const format = useFormat();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    const rows: BacklogRow[] = [];
    let top = 0;
    const add = (row: Omit<BacklogRow, 'top'>): void => {
      rows.push({ ...row, top });
      top += row.length;
    };
    for (const group of BACKLOG_GROUPS) {
      if (groups[group].length === 0 || rows.length >= limit) continue;
      add({ key: group, group, length: headingHeight(fontScale) });
      for (const entry of openGroups[group] ? groups[group].slice(0, limit - rows.length) : []) {
        const canEdit = !readOnly && canEditWorkOf(setup, me, entry.activity.companyId);
        const side = canEdit ? SIDE_ACTIONS[group] : undefined;
        const face = backlogFace(entry, setup, t, format);
        const { lines, height } = backlogFit(face, cardWidth - (side ? size.target : 0), fontScale);
        const card = { entry, face: { ...face, lines }, height, canEdit, side };
        add({ key: `${group}/${entry.activity.id}`, group, length: height + BACKLOG_CARD.gap, card });
      }
    }
    return rows;
  }, [groups, openGroups, cardWidth, limit, setup, me, readOnly, fontScale, t, format]);
}
