import { OperatorError } from '../operator-error';
import { MIGRATIONS } from './migrations';

export function refuseNewerDatabase(appliedMigrations: string[]): void {
  if (appliedMigrations.every((name) => name in MIGRATIONS)) return;
  throw new OperatorError('This database was written by a newer Weekboard. Update Weekboard; nothing was changed.');
}
