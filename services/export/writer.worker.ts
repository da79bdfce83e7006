import { type FileOrder, writeFile } from './writeFiles';

self.onmessage = ({ data }: MessageEvent<FileOrder>) => self.postMessage(writeFile(data));
