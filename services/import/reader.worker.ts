import type { FileFault, Table, UnreadableFile } from '@/models/import/table';

import { readTables, type Source } from './readTables';

export type Report = { share: number } | { tables: Table[] } | { fault: FileFault };

const report = (message: Report): void => self.postMessage(message);

self.onmessage = ({ data }: MessageEvent<Source>) =>
  readTables(data, async (share) => report({ share })).then(
    (tables) => report({ tables }),
    ({ fault }: UnreadableFile) => report({ fault }),
  );
