import type { ActivityDraft, Editable } from '../changes/drafts';
import type { Days } from '../plan/days';
import type { Activity, Day, Instant, Member, Reason, Setup, Span, Week } from '../types';

/** Where work is to start. Without a `length` it keeps its own; for a miss, that is how many days are left. */
export interface Destination {
  start: Day;
  length?: number;
}

/** What the user wants for one task. Each becomes one change. */
export type Move = {
  /** As they saw it. */
  activity: Activity;
  /** The week of the card. Null for a row of the backlog, or days that nobody has promised. */
  week: Week | null;
  /** A new lane, or whatever else is saved with the move. */
  edits?: Editable;
} & (
  | { kind: 'commit'; into: Week }
  /** A drag, or a miss that is carried. It promises the week of the drop. */
  | { kind: 'place'; to: Destination }
  /** Other days for what nobody has promised, or for as much of that as lies on `from` or later. It promises nothing. */
  | { kind: 'schedule'; to: Destination; from?: Day }
  /** A new first and last day for these days, which nobody has promised. */
  | { kind: 'stretchOutline'; days: Days; span: Span }
  | { kind: 'toBacklog' }
  /** A new first and last day for the card alone. */
  | { kind: 'stretch'; span: Span }
  /** A new first and last day for all that is still to do, or none. */
  | { kind: 'redate'; span: Span | null }
  /** It keeps off the days of `alsoOff` too, and gains one for each of them that it loses. */
  | { kind: 'push'; day: Day; alsoOff?: Days }
  /** A new task, in the backlog without `to`. With an `id`, two people who make the same copy make one. */
  | { kind: 'copy'; to: Destination | null; id?: string }
);

/** What a move reads of the plan. */
export interface PlanView {
  setup: Setup;
  /** Finds deleted activities too. */
  activity(id: string): Activity | undefined;
}

/** `today` and `thisWeek` are read in the project's zone. */
export interface Moment {
  now: Instant;
  today: Day;
  thisWeek: Week;
}

export interface MoveContext extends Moment {
  plan: PlanView;
  me: Member;
  newId(): string;
}

/** `foremen` gives each company's work to its foreman, or else to the user. */
export type OwnerAnswer = 'foremen' | { ownerId: string };

/** continue: the card stays, and the task goes on there. missed: it moves, with a reason. withdrawn: it moves, uncounted. */
export type LeaveChoice = 'continue' | 'missed' | 'withdrawn';

/** Each serves for the whole batch. */
export interface Answers {
  /** The user knows that the task is finished, and wants it planned again. */
  again?: true;
  /** The user knows that it waits for a constraint, and promises it all the same. */
  waiting?: true;
  owner?: OwnerAnswer;
  leave?: LeaveChoice;
  /** Null: the user skipped it. */
  reason?: Reason | null;
}

/** miss: the move makes one. unmarked: it is one already. slip: the promise finishes later. Only `miss` must have a reason. */
export type ReasonNeed = 'miss' | 'unmarked' | 'slip';

export type Question = { about: Activity[] } & (
  | { ask: 'again' }
  | { ask: 'waiting' }
  | { ask: 'owner' }
  | { ask: 'leave'; choices: LeaveChoice[] }
  | { ask: 'reason'; need: ReasonNeed; misses: number }
);

/** What a move does to one task. */
export interface Moved {
  /** As it was before. For a copy, the original. */
  activity: Activity;
  /** As the move leaves it. For a copy, the new task. */
  after: Activity;
  /** The week that the move promises, and the card's days there. None when the work is in the backlog afterwards. */
  week: Week | null;
  promised: Days;
  /** The days still to do after those. */
  rest: Days;
  copied: boolean;
  /** It makes a promise a miss. */
  missed: boolean;
}

/**
 * overtaken: somebody changed it meanwhile. hasResult: that week has the task's result, or has ended. notLater: a miss
 * goes to a later week. promised: unpromised days cannot go into a promised week. past: nor to a day that is over.
 * noDays: the task has no day there. copied: that copy has been made already.
 */
export type Obstacle = 'overtaken' | 'hasResult' | 'notLater' | 'promised' | 'past' | 'noDays' | 'copied';

export interface PlannedMoves {
  drafts: ActivityDraft[];
  moved: Moved[];
  obstacles: Obstacle[];
  /** What must be answered first. Until then the drafts are incomplete, and not to be saved. */
  question?: Question;
}
