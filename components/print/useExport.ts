import { useProjectSync } from '@/hooks/useProject';
import { useWording } from '@/hooks/useWording';
import { type Filter, NO_FILTER } from '@/models/plan/filters';
import { firstDayOf } from '@/models/plan/weeks';
import type { Week } from '@/models/types';
import { constraintTable, lookaheadTable } from '@/services/export/lookaheadTables';
import { exportTables } from '@/services/export/tables';
import { saveFile } from '@/services/platform/saveFile';
import type { FileOrder } from '@/services/export/writeFiles';
import { loadSheets } from '@/services/sheets/load';
import type { Plan } from '@/services/sync/types';

import { fileNameFor } from './handouts';

/** A workbook holds two tables, and a CSV file can hold only one. */
export type Export = 'workbook' | 'lookahead' | 'plan' | 'ppc' | 'constraints';

/** The weeks on the board under its filter, or null for the whole job. */
export type ExportScope = { weeks: readonly Week[]; filter: Filter } | null;

export function useExport(): (kind: Export, scope: ExportScope) => Promise<void> {
  const wording = useWording();
  const { t } = wording;
  const sync = useProjectSync();
  return async (kind, scope) => {
    const { writeInBackground } = await loadSheets();
    const { thisWeek, today, ...state } = sync.state.getState();
    const plan = state.plan as Plan;
    const { weeks = plan.weeks(), filter = NO_FILTER } = scope ?? {};
    const selection = { thisWeek, filter };
    const when = scope
      ? t('print.export.weeksFrom', { count: weeks.length, day: firstDayOf(weeks[0], plan.setup.project) })
      : `${t('print.export.job')} ${today}`;
    const save = async (what: string, order: FileOrder): Promise<void> => {
      const name = fileNameFor(wording, filter.companyIds, what, when);
      await saveFile(`${name}.${order.type}`, order.type, await writeInBackground(order));
    };

    if (kind === 'workbook') {
      const tables = exportTables(t, plan, weeks, selection);
      await save('', { type: 'xlsx', tables: [tables.plan, tables.ppc] });
    } else if (kind === 'lookahead') {
      const tables = [lookaheadTable(t, plan, weeks, selection), constraintTable(t, plan, selection)];
      await save(tables[0].name, { type: 'xlsx', tables });
    } else {
      const table =
        kind === 'constraints' ? constraintTable(t, plan, selection) : exportTables(t, plan, weeks, selection)[kind];
      await save(table.name, { type: 'csv', table });
    }
  };
}
