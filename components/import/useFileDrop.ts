import type { PickedFile } from '@/services/platform/pickFile';

/** Files are dropped only in a browser. */
export const useFileDrop = (_onDrop: ((file: PickedFile) => void) | null): boolean => false;
