import type { FileContent } from '../platform/fileTypes';
import type { FileOrder } from './writeFiles';

/** In a worker, since a large workbook takes seconds. */
export function writeInBackground(order: FileOrder): Promise<FileContent> {
  const worker = new Worker(new URL('./writer.worker', window.location.href));
  return new Promise<FileContent>((resolve, reject) => {
    worker.onerror = ({ message }) => reject(new Error(message ?? 'The writer did not start'));
    worker.onmessage = ({ data }: MessageEvent<FileContent>) => resolve(data);
    worker.postMessage(order);
  }).finally(() => worker.terminate());
}
