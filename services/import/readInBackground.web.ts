import { type Table, UnreadableFile } from '@/models/import/table';

import type { ReadingWatch } from './readInBackground';
import type { Source } from './readTables';
import type { Report } from './reader.worker';

/** In a worker, since SheetJS cannot be interrupted: the page stays alive, and Cancel ends the worker. */
export function readInBackground(source: Source, { signal, onProgress }: ReadingWatch): Promise<Table[]> {
  const worker = new Worker(new URL('./reader.worker', window.location.href));
  signal.addEventListener('abort', () => worker.terminate());
  return new Promise<Table[]>((resolve, reject) => {
    worker.onerror = () => reject(new Error('The reader did not start'));
    worker.onmessage = ({ data }: MessageEvent<Report>) => {
      if ('share' in data) onProgress(data.share);
      else if ('tables' in data) resolve(data.tables);
      else reject(new UnreadableFile(data.fault));
    };
    worker.postMessage(source);
  }).finally(() => worker.terminate());
}
