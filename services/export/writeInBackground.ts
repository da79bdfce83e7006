import type { FileContent } from '../platform/fileTypes';
import { type FileOrder, writeFile } from './writeFiles';

/** A phone has one thread for the app's code, and SheetJS cannot be interrupted, so there the screen waits. */
export const writeInBackground = async (order: FileOrder): Promise<FileContent> => writeFile(order);
