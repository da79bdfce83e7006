import type { Table } from '@/models/import/table';

import { readTables, type Source } from './readTables';

export interface ReadingWatch {
  /** Once it is aborted the work stops, and the promise may never settle. */
  signal: AbortSignal;
  onProgress(share: number): void;
}

/** A phone has one thread for the app's code, so reading gives way to the screen between its steps. */
export function readInBackground(source: Source, { signal, onProgress }: ReadingWatch): Promise<Table[]> {
  return readTables(source, async (share) => {
    onProgress(share);
    await new Promise<void>((resume) => setTimeout(() => signal.aborted || resume()));
  });
}
