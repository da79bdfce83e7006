import type { RowKind, Week } from '@/models/types';
import type { Flag } from './tables';

/** `changes` is the plan, and is only ever added to. The other tables hold what its replay gives, ready to be read. */
export interface PlanTables {
  changes: {
    project_id: string;
    seq: number;
    id: string;
    /** Random, and shared by changes that one process wrote in a row. */
    tag: string;
    target_id: string;
    /** The company that the change gives an activity: finds those to replay when that company is deleted. */
    company_id: string | null;
    /** JSON: a `StoredChange`. */
    body: string;
  };
  activities: {
    project_id: string;
    id: string;
    /** The project's change number when this row last changed. */
    seq: number;
    last_week: string;
    company_id: string;
    location_id: string;
    wbs_id: string | null;
    deleted: Flag;
    /** JSON: a `SparseActivity`. */
    state: string;
  };
  setup_rows: {
    project_id: string;
    id: string;
    kind: RowKind;
    seq: number;
    deleted: Flag;
    /** JSON: a `SetupRow`. */
    state: string;
  };
  promise_counts: {
    project_id: string;
    week: Week;
    /** JSON: what else the counted promises have in common. */
    kind: string;
    count: number;
  };
}
