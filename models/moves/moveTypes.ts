import type { ActivityDraft } from '../changes/drafts';
import type { Activity, Member, Reason, Span } from '../types';
import type { LeaveChoice, Moment } from './leaving';
import type { Destination, LaneChange } from './relocation';
import type { PlanView } from './remainders';
import type { Split } from './spans';

/** What the user wants for one card. `activity` is as they saw it. */
export type Move = { activity: Activity; lane?: LaneChange } & (
  | { kind: 'place' | 'copy'; to: Destination }
  /** A miss goes to a later week. It is a miss already, so at most its reason is missing. */
  | { kind: 'carry'; to: NonNullable<Destination> }
  /** New days for the card alone: its remainder stays as it is. */
  | { kind: 'stretch'; span: Span }
  | { kind: 'push' }
);

export interface MoveContext extends Moment {
  plan: PlanView;
  me: Member;
  newId(): string;
}

/** `foremen` gives each company's work to its foreman, or else to the user. */
export type OwnerAnswer = 'foremen' | { ownerId: string };

/** Each serves for the whole batch. */
export interface Answers {
  owner?: OwnerAnswer;
  leave?: LeaveChoice;
  /** Null: the user skipped it. */
  reason?: Reason | null;
}

/** miss: the move makes one. unmarked: it is one already. slip: the promise finishes later. Only `miss` must have a reason. */
export type ReasonNeed = 'miss' | 'unmarked' | 'slip';

export type Question = { about: Activity[] } & (
  { ask: 'owner' } | { ask: 'leave'; choices: LeaveChoice[] } | { ask: 'reason'; need: ReasonNeed; misses: number }
);

/** What became of one card. */
export interface Moved {
  /** As it was before. */
  activity: Activity;
  /** Null: it is in the backlog. */
  split: Split | null;
  /** Its dates in the backlog, when a push took all of it past its week's end. */
  pushedOut?: Span;
  copied?: boolean;
  missed?: boolean;
}

/** overtaken: somebody changed it meanwhile. hasResult: the week keeps the result that the work already has there. */
export type Obstacle = 'overtaken' | 'hasResult';

export interface PlannedMoves {
  drafts: ActivityDraft[];
  moved: Moved[];
  obstacles: Obstacle[];
  /** What must be answered first. Until then the drafts are incomplete, and not to be saved. */
  question?: Question;
}
