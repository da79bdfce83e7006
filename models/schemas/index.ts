import { changeSchema, reasonSchema, setSchemas } from './change';
import { packedSchemas } from './packed';
import { storedSchemas } from './stored';

/** Each becomes a validator of the same name in `models/generated`. */
export const schemas: Record<string, object> = {
  change: changeSchema,
  reason: reasonSchema,
  activitySet: setSchemas.activity,
  companySet: setSchemas.company,
  locationSet: setSchemas.location,
  workBreakdownSet: setSchemas.workBreakdown,
  projectSet: setSchemas.project,
  ...packedSchemas,
  ...storedSchemas,
};
