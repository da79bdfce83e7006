import { type ReactElement, useState } from 'react';

import { useActivityActions } from '@/components/activity/useActivityActions';
import { Select } from '@/components/ui';
import { useTranslation } from '@/hooks/useTranslation';
import { reorderDrafts } from '@/models/plan/laneOrder';
import type { Company, Location } from '@/models/types';

interface LaneOrder {
  /** Null for a row that has no neighbours. */
  field: ReactElement | null;
  dirty: boolean;
  /** Resolves to false when it was refused. */
  save(): Promise<boolean>;
}

/** Where one of `rows`, which are in order, has its lane on the board. */
export function useLaneOrder(
  kind: 'company' | 'location',
  rows: readonly (Company | Location)[],
  id: string,
): LaneOrder {
  const { t } = useTranslation();
  const { save } = useActivityActions();
  const [chosen, setChosen] = useState<string | null>();
  const current = rows[rows.findIndex((row) => row.id === id) - 1]?.id ?? null;
  const options = [
    { value: null, label: t('board.order.first') },
    ...rows.flatMap((row) =>
      row.id === id ? [] : [{ value: row.id, label: t('board.order.after', { name: row.name }) }],
    ),
  ];
  // The one that it was to follow may have been deleted meanwhile.
  const afterId = options.some(({ value }) => value === chosen) ? (chosen ?? null) : current;
  return {
    field:
      rows.length > 1 ? (
        <Select label={t('board.order.label')} value={afterId} options={options} onChange={setChosen} />
      ) : null,
    dirty: afterId !== current,
    save: () => save(reorderDrafts(kind, rows, id, afterId)),
  };
}
