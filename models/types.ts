// Fields are declared in `models/schemas`, which also says what each means.
import type { Static } from '@sinclair/typebox';
import type { Converted } from './changes/converted';
import type { Revert } from './changes/revert';
import type { HISTORY_FIELDS } from './plan/fields';
import type * as activity from './schemas/activity';
import type * as change from './schemas/change';
import type * as setup from './schemas/setup';

/** A calendar date, `2027-01-06`. No time zone ever shifts it. */
export type Day = string;
/** A project week's label, `2027-W01`. Labels sort in time order. */
export type Week = string;
/** Milliseconds since 1970, UTC. The HTTP API shows these as ISO 8601 text. */
export type Instant = number;

export const ROLES = ['planner', 'lastPlanner', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const STATUSES = ['backlog', 'committed', 'complete', 'incomplete'] as const;
export type Status = (typeof STATUSES)[number];
export type Outcome = 'complete' | 'incomplete';

export const REASON_CATEGORIES = [
  'prerequisiteWork',
  'materials',
  'equipment',
  'labour',
  'informationDesign',
  'weather',
  'inspection',
  'other',
] as const;
export type ReasonCategory = (typeof REASON_CATEGORIES)[number];

export type Reason = Static<typeof activity.Reason>;
export type Span = Static<typeof activity.Span>;
export type WeekPromise = Static<typeof activity.WeekPromise>;
export type Conflict = Static<typeof activity.Conflict>;
export type Activity = Static<typeof activity.Activity>;
export type Said = Static<typeof activity.Said>;
export type ActivitySet = Static<typeof activity.ActivitySet>;

export type User = Static<typeof setup.User>;
export type Project = Static<typeof setup.Project>;
export type ProjectListing = Static<typeof setup.ProjectListing>;
export type Member = Static<typeof setup.Member>;
export type Reassignment = Static<typeof setup.Reassignment>;
export type SetupConflict = Static<typeof setup.SetupConflict>;
export type Setup = Static<typeof setup.Setup>;

/** What says which days a week has. */
export type WeekRules = Pick<Project, 'weekStartDay' | 'startChanges'>;
export type Calendar = WeekRules & Pick<Project, 'timeZone' | 'pastZones' | 'workingDays' | 'daysOff'>;

export type RowKind = keyof typeof setup.ROW_KINDS;
export type RowByKind = { [Each in RowKind]: Static<(typeof setup.ROW_KINDS)[Each]['row']> };
export type SetupRow = RowByKind[RowKind];
export type Company = RowByKind['company'];
export type Location = RowByKind['location'];
export type WorkBreakdown = RowByKind['workBreakdown'];
export type Foreman = RowByKind['foreman'];
export type Constraint = RowByKind['constraint'];

export type Kind = keyof typeof change.SETS;
export type SetupKind = Exclude<Kind, 'activity'>;
export type SetByKind = { [Each in Kind]: Static<(typeof change.SETS)[Each]> };

/** An edit as a screen makes it: only what its author changed, and the week in which they saw the activity. */
export type Draft<K extends Kind = Kind> = {
  [Each in K]: Static<typeof change.DraftHead> & {
    kind: Each;
    set: SetByKind[Each];
    reason?: Reason | null;
    /** On an Undo, for its own device only: how to show it before the server has replayed the log. */
    reverts?: Revert;
  };
}[K];

/** A draft as it is queued and sent. */
export type Change<K extends Kind = Kind> = Draft<K> & Static<typeof change.ChangeHead>;

/** A change with its place in time and what its device had seen: the replay's input. */
export type LoggedChange<K extends Kind = Kind> = Draft<K> & {
  id: string;
  /** Its number in the project, in order of arrival. */
  seq: number;
  /** The highest `seq` of this target that its device had seen. */
  seenSeq: number;
  at: Instant;
  atWeek: Week;
  /** The project's day at `at`. */
  atDay?: Day;
  receivedAt: Instant;
  by: string;
  deviceId: string;
  order?: number;
  /** Its author meant it to make its target. */
  creates?: boolean;
  /** On a last-planner's result or constraint: their company. */
  forCompany?: string;
  /** The server had accepted it before it was restored from a backup. */
  resent?: boolean;
  /** On a change of the project: which days the weeks had once it was taken. */
  weeks?: WeekRules;
  /** On a change that an earlier release took: what it did then. */
  converted?: Converted;
  /** Its first answer, which a retry gets again. */
  lost?: boolean;
  /** A change of the setup that could not apply when it arrived, and never will. */
  skipped?: boolean;
  /** On the server's own Undo, which brings back a row of the setup: whose change needs the row. */
  forcedBy?: string;
  /** On a change of the project, whose first values are in no change: what it replaced. */
  replaced?: SetByKind['project'];
};

export type HistoryField = (typeof HISTORY_FIELDS)[number];

/** One field of one change. Values are text, and empty for "none". `created` has the first title as `to`. */
export type FieldEdit = {
  field: HistoryField;
  from: string;
  to: string;
  lost: boolean;
};

/** What one change did to an activity. */
export interface HistoryEvent {
  /** The change's number in the project, or null while it is queued on this device. */
  seq: number | null;
  at: Instant;
  by: string;
  /** Set when the change reached the server noticeably later than it was made. */
  arrivedAt: Instant | null;
  /** The week whose promise the status, reason, dates and owner belong to. */
  week: Week | null;
  edits: FieldEdit[];
  /** An Undo took it back. The Undo's own event has one edit, `undone`, with this event's time as `to`. */
  undone?: boolean;
}
