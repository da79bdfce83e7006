import type { FileContent, FileType } from './fileTypes';
import { shareFile } from './shareFile';

export const saveFile: (name: string, type: FileType, content: FileContent) => Promise<void> = shareFile;
