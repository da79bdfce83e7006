/** Text lengths count Unicode code points. */
export const LIMITS = {
  projectName: 80,
  /** A company, a location or a person. */
  name: 80,
  code: 20,
  title: 120,
  /** A description or a note. */
  longText: 4_000,
  crewSize: 999,
  /** From a task's first day to its last. */
  daysPerTask: 3_660,
  /** The constraints and other tasks that one task waits for. */
  linksPerTask: 50,
  /** A task remembers what this many sources of imports said, and forgets the longest silent. */
  sourcesPerTask: 20,
  daysOff: 1_000,
  locationDepth: 3,
  projectsPerOwner: 200,
  openInvitesPerProject: 500,
  activitiesPerProject: 100_000,
  /** Companies, locations, codes or constraints, each, deleted ones included. */
  rowsPerList: 5_000,
  /** Of a project's log. A year's job of 20,000 activities takes about a tenth. */
  bytesPerProject: 300 * 1024 * 1024,
  changesPerBatch: 2_000,
  bytesPerBatch: 4 * 1024 * 1024,
} as const;
