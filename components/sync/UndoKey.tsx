import type { ReactElement } from 'react';

/** A phone has no Ctrl+Z. */
export const UndoKey = (): ReactElement | null => null;
