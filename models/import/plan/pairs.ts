import { groupBy } from '../../lists';
import type { ImportRow } from './entries';
import { byStart, type Signs, type Task } from './tasks';

export interface Match {
  task: Task;
  /** Otherwise it could be this task or a new one, and the user is asked. */
  isSure: boolean;
}

export type Verdict = 'same' | 'ask' | null;
export type Judge = (row: ImportRow, task: Task) => Verdict;
export type Key = (signs: Signs) => string | null;

/** How many tasks with its key a row is held against, where titles must be compared one by one. */
const MOST_COMPARED = 20;

/** The rows and tasks that have yet to be paired. */
export class Pairs {
  readonly matches = new Map<ImportRow, Match>();

  constructor(
    public rows: ImportRow[],
    public tasks: Task[],
  ) {}

  /** Gives `pair` the rows and tasks of each key, both in date order. */
  byKey(
    ofRow: (row: ImportRow) => string | null,
    ofTask: (task: Task) => string | null,
    pair: (rows: ImportRow[], tasks: Task[]) => void,
  ): void {
    if (this.rows.length === 0 || this.tasks.length === 0) return;
    const tasks = groupBy(this.tasks, ofTask);
    for (const [key, rows] of groupBy(this.rows, ofRow)) {
      if (key !== null && tasks.has(key)) pair(rows, tasks.get(key) as Task[]);
    }
    const taken = new Set(Array.from(this.matches.values(), ({ task }) => task));
    this.rows = this.rows.filter((row) => !this.matches.has(row));
    this.tasks = this.tasks.filter((task) => !taken.has(task));
  }

  bySigns(key: Key, pair: (rows: ImportRow[], tasks: Task[]) => void): void {
    const keyOf = ({ signs }: { signs: Signs }): string | null => key(signs);
    this.byKey(keyOf, keyOf, pair);
  }

  /** Each row takes the first task that `judge` allows. Of very many, it is held against those around its own days. */
  judgedBy(judge: Judge): (rows: ImportRow[], tasks: Task[]) => void {
    const take = (row: ImportRow, waiting: Task[]): boolean => {
      for (const [place, task] of waiting.entries()) {
        const verdict = judge(row, task);
        // Nobody is asked about work that is over or deleted.
        if (!verdict || (verdict === 'ask' && (row.row.ended || task.activity.deleted))) continue;
        this.matches.set(row, { task, isSure: verdict === 'same' });
        waiting.splice(place, 1);
        return true;
      }
      return false;
    };
    return (rows, tasks) => {
      const waiting: Task[] = [];
      let next = 0;
      for (const row of rows) {
        for (;;) {
          while (next < tasks.length && waiting.length < MOST_COMPARED) waiting.push(tasks[next++]);
          if (take(row, waiting) || next === tasks.length || byStart(waiting[MOST_COMPARED - 1], row) > 0) break;
          waiting.splice(0, MOST_COMPARED / 2);
        }
      }
    };
  }
}
