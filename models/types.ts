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

export interface Reason {
  category: ReasonCategory;
  note?: string | null;
}

export interface User {
  id: string;
  displayName: string;
  email: string;
  createdAt: string;
}

export interface Calendar {
  /** 0 is Sunday. */
  weekStartDay: number;
  timeZone: string;
  /** Oldest first. The weeks up to `through` had begun, and keep the start `day` that was replaced by change `seq`. */
  startChanges?: readonly { through: Week; day: number; seq: number }[];
}

export interface Span {
  plannedStart: Day;
  plannedFinish: Day;
}

/** What says which days a week has. */
export type WeekRules = Pick<Calendar, 'weekStartDay' | 'startChanges'>;

export interface Project extends Calendar {
  id: string;
  name: string;
  ownerId: string;
  subscribed: boolean;
  /** Every start day that the project has had: dates promised under an earlier one stay valid. */
  weekStartDays: number[];
  createdAt: string;
  updatedAt: string;
  rev: string | null;
}

export interface ProjectListing extends Project {
  role: Role;
}

export interface Member {
  projectId: string;
  userId: string;
  displayName: string;
  role: Role;
  companyId: string | null;
  joinedAt: string;
  /** A former member, kept so that history and old promises still have a name. */
  deleted: boolean;
}

export interface Invite {
  code: string;
  projectId: string;
  role: Role;
  companyId: string | null;
  expiresAt: string;
  usedBy: string | null;
}

interface SetupRow {
  id: string;
  /** Lists keep the order in which their rows were made. */
  createdAt: Instant;
  deleted: boolean;
  rev: string | null;
}

/** A company's deletion, which takes its place in the replay of every activity that named the company. */
export interface Reassignment {
  changeId: string;
  seq: number;
  from: string;
  to: string;
  at: Instant;
  atWeek: Week;
  by: string;
}

export interface Company extends SetupRow {
  name: string;
  colour: string;
  reassignment: Reassignment | null;
}

export interface Location extends SetupRow {
  name: string;
  parentId: string | null;
  depth: number;
  /** Somebody deleted it. It is `deleted` only while nothing live refers to it. */
  hidden: boolean;
}

export interface WorkBreakdown extends SetupRow {
  code: string;
  title: string;
}

/** Everything in a project but its activities. The lists include deleted rows. */
export interface Setup {
  project: Project;
  members: readonly Member[];
  companies: readonly Company[];
  locations: readonly Location[];
  workBreakdowns: readonly WorkBreakdown[];
}

/** What an activity promised for one week. Moving on to another week never touches its dates, owner or outcome. */
export interface WeekPromise {
  week: Week;
  plannedStart: Day;
  plannedFinish: Day;
  ownerId: string;
  /** The company that held the activity when this promise was last open. */
  companyId: string;
  outcome: Outcome | null;
  reason: Reason | null;
  /** The week during which the activity last entered `week`. */
  enteredIn: Week;
  /** It has left, but was still in `week` when that ended. */
  heldAtEnd: boolean;
  /** It left while `week` was running. */
  withdrawn: boolean;
}

export interface Activity {
  id: string;
  title: string;
  description: string | null;
  companyId: string;
  locationId: string;
  /** May name a deleted code, which reads as none. */
  wbsId: string | null;
  crewSize: number | null;
  /** The status, dates and owner mirror the promise for `committedWeek`; in the backlog they are its own. */
  committedWeek: Week | null;
  status: Status;
  plannedStart: Day | null;
  plannedFinish: Day | null;
  ownerId: string | null;
  promises: readonly WeekPromise[];
  conflicts: readonly Conflict[];
  deleted: boolean;
  updatedAt: Instant;
  updatedBy: string;
  rev: string | null;
}

export interface ActivitySet {
  title?: string;
  description?: string | null;
  companyId?: string;
  locationId?: string;
  wbsId?: string | null;
  crewSize?: number | null;
  status?: Status;
  committedWeek?: Week | null;
  plannedStart?: Day | null;
  plannedFinish?: Day | null;
  ownerId?: string | null;
  deleted?: boolean;
}

export interface SetByKind {
  activity: ActivitySet;
  company: { name?: string; colour?: string; deleted?: true; reassignTo?: string | null };
  location: { name?: string; parentId?: string | null; deleted?: true };
  workBreakdown: { code?: string; title?: string; deleted?: true };
  project: { name?: string; weekStartDay?: number; timeZone?: string };
}
export type Kind = keyof SetByKind;

/** An edit as a screen makes it: only what its author changed, and the week in which they saw the activity. */
export type Draft<K extends Kind = Kind> = {
  [Each in K]: { kind: Each; targetId: string; week?: Week | null; set: SetByKind[Each]; reason?: Reason | null };
}[K];

/** A draft as it is queued and sent. */
export type Change<K extends Kind = Kind> = Draft<K> & {
  id: string;
  rev?: string | null;
  at: string;
  /** Rises with each edit on its device, so that one which is refused at first and sent again keeps its place. */
  order?: number;
  /** False when its target must exist: an edit never makes what a restored server has yet to get back. */
  creates?: boolean;
};

/** A change with its place in time and what its device had seen: the replay's input. */
export type LoggedChange<K extends Kind = Kind> = Draft<K> & {
  id: string;
  /** Its number in the project, in order of arrival. */
  seq: number;
  /** The highest `seq` of this target that its device had seen. */
  seenSeq: number;
  at: Instant;
  atWeek: Week;
  receivedAt: Instant;
  by: string;
  deviceId: string;
  order?: number;
};

/** The part of a change that lost to somebody else's. */
export interface Conflict {
  changeId: string;
  by: string;
  lostTo: string;
  /** When the server first held both changes. */
  arisenAt: Instant;
  week: Week | null;
  set: ActivitySet;
  reason: Reason | null;
}

export const HISTORY_FIELDS = [
  'created',
  'title',
  'description',
  'companyId',
  'locationId',
  'wbsId',
  'crewSize',
  'committedWeek',
  'plannedStart',
  'plannedFinish',
  'ownerId',
  'status',
  'reason',
  'reasonNote',
  'deleted',
] as const;
export type HistoryField = (typeof HISTORY_FIELDS)[number];

/** One field of one change. Values are text, and empty for "none". `created` has the first title as `to`. */
export interface FieldEdit {
  field: HistoryField;
  from: string;
  to: string;
  lost: boolean;
}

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
}
