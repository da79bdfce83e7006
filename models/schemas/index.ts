// The app imports only types from this folder. What it needs at run time is compiled into `models/generated`.
import { Conflict, Reason } from './activity';
import { Change, SETS } from './change';
import * as packed from './packed';
import { Project, Setup } from './setup';
import { storedSchemas } from './stored';

/** Each becomes a type guard of the same name in `models/generated/validators`. */
export const schemas = {
  ...SETS,
  change: Change,
  reason: Reason,
  conflict: Conflict,
  wholeProject: Project,
  setup: Setup,
  packedActivities: packed.PackedActivities,
  packedHistories: packed.PackedHistories,
  difference: packed.Difference,
  liveDifference: packed.LiveDifference,
  snapshotHeader: packed.SnapshotHeader,
  batchAnswer: packed.BatchAnswer,
  projectList: packed.ProjectList,
  ...storedSchemas,
};
