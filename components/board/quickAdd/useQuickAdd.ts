import { useMemo, useState } from 'react';

import { restText } from '@/components/activity/moveText';
import { useActivityActions } from '@/components/activity/useActivityActions';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useProjectState, useProjectSync, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { readLastEntry } from '@/models/board/choices';
import {
  addEntry,
  carriedOver,
  detailsOf,
  type QuickAddValues,
  type QuickAddRequest,
  fillEntry,
} from '@/models/board/quickAdd';
import { type Filter, matchesFilter } from '@/models/plan/filters';
import type { Week } from '@/models/types';

import { joinParts } from '@/models/text';

export interface QuickAdd {
  /** False for someone who may add nothing. */
  available: boolean;
  /** Null while quick add is closed. */
  entry: QuickAddValues | null;
  /** Changes with every `open`, also one for the same place, so that the title field can take the cursor again. */
  opening: object | null;
  open(request: QuickAddRequest): void;
  change(values: Partial<QuickAddValues>): void;
  close(): void;
  /** One activity for each title, with one Undo. False when they were refused. */
  add(titles: readonly string[]): Promise<boolean>;
}

export function useQuickAdd(weeks: readonly Week[], filter: Filter, dayCount: number): QuickAdd {
  const { t } = useTranslation();
  const format = useFormat();
  const sync = useProjectSync();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const { save } = useActivityActions();
  const stored = useProjectState(({ preferences }) => preferences.lastEntry);
  const [opened, setOpened] = useState<{ opening: object; request: QuickAddRequest } | null>(null);

  const last = useMemo(() => readLastEntry(stored), [stored]);
  const filled = useMemo(() => {
    const request = opened?.request ?? { column: null };
    // It stays open from week to week, and the next may have fewer days.
    const column = request.column && Math.min(request.column, dayCount - 1);
    return readOnly ? null : fillEntry({ ...request, column }, last, setup, me, filter);
  }, [readOnly, opened, dayCount, last, setup, me, filter]);
  const entry = opened && filled;
  const remember = ({ companyId, locationId, days }: QuickAddValues): void => {
    const same = companyId === last.companyId && locationId === last.locationId && days === last.days;
    if (!same) sync.setPreference('lastEntry', { companyId, locationId, days });
  };

  return {
    available: filled !== null,
    entry,
    opening: entry && opened.opening,
    open(request) {
      // The filter may have chosen another company since.
      const companyId = fillEntry(request, last, setup, me, filter)?.companyId;
      const next = entry ? carriedOver(opened.request, entry.companyId, { ...request, companyId }) : request;
      setOpened({ opening: {}, request: next });
    },
    change(values) {
      if (!entry) return;
      const { companyId, locationId, days } = entry;
      const request = { column: opened.request.column, companyId, locationId, days, ...values };
      setOpened({ ...opened, request: carriedOver(opened.request, companyId, request) });
      remember({ ...entry, ...values });
    },
    close: () => setOpened(null),
    async add(titles) {
      if (!entry) return false;
      remember(entry);
      const added = titles.map((title) => addEntry(sync.newId(), title, entry, weeks, setup));
      const [{ rest }] = added;
      const message = joinParts(
        [
          titles.length > 1
            ? t('board.add.addedMany', { count: titles.length })
            : t('board.add.added', { title: titles[0] }),
          restText(t, format, rest),
          !matchesFilter(filter, setup, detailsOf(entry)) && t('board.add.hidden'),
        ],
        '. ',
      );
      return save(
        added.map(({ draft }) => draft),
        { message },
      );
    },
  };
}
