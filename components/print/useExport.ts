import { useProjectSync } from '@/hooks/useProject';
import { useTranslation } from '@/hooks/useTranslation';
import { fileName } from '@/models/export/fileName';
import { type Filter, NO_FILTER } from '@/models/plan/filters';
import { firstDayOf } from '@/models/plan/weeks';
import type { Week } from '@/models/types';
import { saveFile } from '@/services/platform/saveFile';
import { exportTables } from '@/services/export/tables';
import { loadSheets } from '@/services/sheets/load';
import type { Plan } from '@/services/sync/types';

/** A workbook holds both tables, and a CSV file can hold only one. */
export const EXPORTS = ['workbook', 'plan', 'ppc'] as const;
export type Export = (typeof EXPORTS)[number];

/** One week under a filter, or null for the whole job. */
export type ExportScope = { week: Week; filter: Filter } | null;

export function useExport(): (kind: Export, scope: ExportScope) => Promise<void> {
  const { t } = useTranslation();
  const sync = useProjectSync();
  return async (kind, scope) => {
    const { writeCsv, writeXlsx } = await loadSheets();
    const { thisWeek, today, ...state } = sync.state.getState();
    const plan = state.plan as Plan;
    const { project } = plan.setup;
    const weeks = scope ? [scope.week] : plan.weeks();
    const tables = exportTables(t, plan, weeks, { thisWeek, filter: scope?.filter ?? NO_FILTER });
    const when = scope
      ? t('print.export.weekOf', { day: firstDayOf(scope.week, project) })
      : `${t('print.export.job')} ${today}`;
    if (kind === 'workbook') {
      await saveFile(`${fileName(project.name, when)}.xlsx`, 'xlsx', writeXlsx([tables.plan, tables.ppc]));
    } else {
      await saveFile(`${fileName(project.name, tables[kind].name, when)}.csv`, 'csv', writeCsv(tables[kind]));
    }
  };
}
