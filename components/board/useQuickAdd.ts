import { useCallback, useMemo, useState } from 'react';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { useMe, useProjectState, useProjectSync, useReadOnly, useSetup } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { blankActivity } from '@/models/changes/applyChange';
import { readLastEntry } from '@/models/board/choices';
import { entryDraft, fillEntry, type Entry, type EntryRequest } from '@/models/board/quickAdd';
import { type Filter, matchesFilter } from '@/models/plan/filters';
import { cleanText } from '@/models/text';
import type { Week } from '@/models/types';

export interface QuickAdd {
  /** False for someone who may add nothing. */
  available: boolean;
  /** Null while quick add is closed. */
  entry: Entry | null;
  /** Changes with every `open`, also one for the same place, so that the title field can take the cursor again. */
  opening: object | null;
  open(request: EntryRequest): void;
  change(values: Partial<Entry>): void;
  close(): void;
  /** False when the entry was refused. */
  add(title: string): Promise<boolean>;
}

export function useQuickAdd(week: Week, filter: Filter): QuickAdd {
  const { t } = useTranslation();
  const sync = useProjectSync();
  const setup = useSetup();
  const me = useMe();
  const readOnly = useReadOnly();
  const { save } = useActivityActions();
  const stored = useProjectState(({ preferences }) => preferences.lastEntry);
  const [opened, setOpened] = useState<{ opening: object; request: EntryRequest } | null>(null);
  const open = useCallback((request: EntryRequest) => setOpened({ opening: {}, request }), []);

  const last = useMemo(() => readLastEntry(stored), [stored]);
  const filled = useMemo(
    () => (readOnly ? null : fillEntry(opened?.request ?? { column: null }, last, setup, me, filter)),
    [readOnly, opened, last, setup, me, filter],
  );
  const entry = opened && filled;
  const remember = ({ companyId, locationId, days }: Entry): void => {
    const same = companyId === last.companyId && locationId === last.locationId && days === last.days;
    if (!same) sync.setPreference('lastEntry', { companyId, locationId, days });
  };

  return {
    available: filled !== null,
    entry,
    opening: entry && opened.opening,
    open,
    change(values) {
      if (!entry) return;
      setOpened({ ...opened, request: { ...entry, ...values } });
      remember({ ...entry, ...values });
    },
    close: () => setOpened(null),
    async add(title) {
      if (!entry) return false;
      remember(entry);
      const draft = entryDraft({ id: sync.newId(), title, entry, week }, setup, me.userId);
      const shown = matchesFilter(filter, setup, { ...blankActivity(draft.targetId), ...draft.set });
      const message = t(shown ? 'board.add.added' : 'board.add.addedHidden', { title: cleanText(title) });
      return save([draft], { message });
    },
  };
}
