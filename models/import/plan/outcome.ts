// What the preview shows, and what the user may say to it.
import type { Days } from '../../plan/days';
import type { Activity, Draft } from '../../types';
import type { Named } from '../names';
import type { RowNote, SheetConstraint } from '../rows';
import type { PlainField } from './differences';
import type { ImportRow, Fallbacks } from './entries';

export type Exclusion =
  'promised' | 'otherCompany' | 'later' | 'earlierPromise' | 'finished' | 'cancelled' | 'deleted' | 'tooLong';
export type Remark = 'longTitle' | 'longCode' | 'unknownCode' | 'unknownOwner' | 'unknownTask' | 'severalTasks';

/**
 * `file`: only the source has changed it, so it is taken. `team`: only the team has. `both`: both have, or nobody
 * knows. The user may take those two, but not what is promised, finished, or settled on a constraint.
 */
export type Cause = 'file' | 'team' | 'both' | 'promised' | 'finished' | 'settled';

type Value = string | number | boolean | null;

export type Difference = { cause: Cause } & (
  | { field: PlainField | 'waitsFor' | 'holdsUp' | 'cleared' | 'neededBy'; ours: Value; theirs: Value }
  | {
      field: 'days';
      ours: Days;
      theirs: Days;
      /** The file's, as far as promises allow. */
      becomes: Days;
    }
);

export const mayChoose = ({ cause }: Difference): boolean => cause === 'team' || cause === 'both';

/** One row of the preview: a task's, or a log's constraint. */
export interface Outcome {
  row: number;
  title: string;
  isTicked: boolean;
  /** Why it came unticked. */
  unticked?: 'hidden' | 'deleted';
  differences: Difference[];
  entry?: ImportRow;
  constraint?: SheetConstraint;
}

/** "The same activity, or a new one?" */
export interface Question {
  entry: ImportRow;
  activity: Activity;
  /** Its key in `Choices.sameTasks`. */
  key: string;
  isSame: boolean;
}

/** A task that its source had, and no longer has to do. */
export interface Missing {
  activity: Activity;
  why: 'gone' | 'finished' | 'cancelled';
  /** It was never promised. */
  mayRemove: boolean;
}

export interface Choices {
  /** Empty for the suggested one. */
  source?: string;
  /** By row, where the user has said. */
  ticks?: ReadonlyMap<number, boolean>;
  sameTasks?: ReadonlySet<string>;
  /** The `choiceKey` of each field for which the file's value replaces the team's. */
  takes?: ReadonlySet<string>;
  /** The ids of missing tasks. */
  removals?: ReadonlySet<string>;
  addsForemen?: boolean;
}

export const choiceKey = (row: number, about: string): string => `${row} ${about}`;

/** What importing a sheet would do. */
export interface ImportPlan {
  /** Null for a constraint log and for our own export. */
  source: string | null;
  /** Those that the project knows. */
  sources: string[];
  added: Outcome[];
  changed: Outcome[];
  /** The plan keeps other values than the file's. */
  differing: Outcome[];
  same: Outcome[];
  questions: Question[];
  missing: Missing[];
  leftOut: RowNote<Exclusion>[];
  remarks: RowNote<Remark>[];
  /** The companies, locations and codes of the added and changed rows. */
  named: Named[];
  /** The names of the constraints that the tasks' rows add, and of the foremen that they offer. */
  constraints: string[];
  foremen: string[];
  handOffs: number;
  droppedLinks: number;
  /** Links that can be no hand-off, and new hand-offs that come without their lag. */
  otherLinks: number;
  droppedLags: number;
  /** How many rows take the fallback. */
  unnamed: Record<keyof Fallbacks, number>;
  /** The fallback that must be given first. */
  lacks: keyof Fallbacks | null;
  /** The sheet reaches well past the next six weeks, and has work in them. */
  isLong: boolean;
  /** The rows that add or change something, and the tasks that are removed. */
  count: number;
  removed: number;
  /** Null while it `lacks` something. With a count of 0 they may still note what the source said. */
  drafts: Draft[] | null;
}

export const emptyPlan = (): ImportPlan => ({
  ...{ source: null, sources: [], added: [], changed: [], differing: [], same: [], questions: [], missing: [] },
  ...{ leftOut: [], remarks: [], named: [], constraints: [], foremen: [], handOffs: 0 },
  ...{ droppedLinks: 0, otherLinks: 0, droppedLags: 0 },
  ...{ unnamed: { company: 0, location: 0 }, lacks: null, isLong: false, count: 0, removed: 0, drafts: null },
});

/** It does not depend on the user's choices, so that no row leaves the list in which it is being looked at. */
export const listFor = ({ differences }: Outcome): 'changed' | 'differing' | 'same' =>
  differences.some(({ cause }) => cause === 'file') ? 'changed' : differences.length > 0 ? 'differing' : 'same';
