import { FailureLog } from '../sync/failureLog';
import { clock } from './clock';
import { storage } from './storage';

export const failureLog = new FailureLog(storage, clock);

/** Never throws. `where` says what the app was doing. */
export const noteFailure = (where: string, error: unknown): void => failureLog.note(where, error);
