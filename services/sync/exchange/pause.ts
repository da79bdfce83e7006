import { MalformedData } from '@/models/packed/dictionary';
import { ApiError } from '../../api/types';
import { NewerFormat, StorageFull, Unreadable } from '../../storage/format';
import type { Pause } from '../types';

const PAUSE_BY_CODE: Record<string, Pause | undefined> = {
  unreachable: 'offline',
  unauthorized: 'signedOut',
  update_needed: 'updateNeeded',
  rate_limited: 'serverBusy',
};

/** What a failure means for the queue. Whatever is not known to come from outside is a fault of the app's own. */
export function pauseFor(error: unknown): Pause {
  if (error instanceof StorageFull) return 'storageFull';
  if (error instanceof Unreadable) return 'storageFault';
  if (error instanceof NewerFormat) return 'updateNeeded';
  if (error instanceof MalformedData) return 'badData';
  if (!(error instanceof ApiError)) return 'appFault';
  if (error.code === 'not_found') return error.cause ? 'removed' : 'forgotten';
  return PAUSE_BY_CODE[error.code] ?? (error.status >= 500 ? 'serverFault' : 'rejected');
}
