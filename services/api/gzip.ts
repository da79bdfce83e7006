import { gzipSync, strToU8 } from 'fflate';

export const gzip = async (text: string): Promise<ArrayBufferLike> => gzipSync(strToU8(text), { level: 1 }).buffer;
